import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { Banner, Button, FieldMessage, RowGroup, ScrollScreen, Text } from '../../components';
import { StudentCheckboxRow } from '../../components/accounts/StudentCheckboxRow';
import { useStudentChoice } from '../../components/accounts/useStudentChoice';
import { BackHeader } from '../../components/app/BackHeader';
import type { Student } from '../../domain/model';
import type { PendingAccount } from '../../services/accounts/saveAccount';
import { selectAccountByKey, selectStudentProfile } from '../../store/accounts/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import { LoginErrorCard } from './LoginErrorCard';
import type { SignInFlow } from './useSignInFlow';

interface StudentSelectionProps {
  pending: PendingAccount;
  flow: SignInFlow;
  /** A re-login turned out to be another student's, or another role's. */
  isOtherAccount: boolean;
}

export function StudentSelection({ pending, flow, isOtherAccount }: StudentSelectionProps) {
  const { t } = useTranslation();
  const { students, systemType } = pending;
  const choice = useStudentChoice(students);
  const storedAccountId = useAppSelector((state) => selectAccountByKey(state, pending)?.id);
  const accountIds = useAppSelector(
    (state) =>
      students.map((student) => selectStudentProfile(state, systemType, student)?.accountId),
    shallowEqual,
  );
  const getAccountId = (student: Student) => accountIds[students.indexOf(student)];
  const [addedStudents, newStudents] = partition(
    choice.chosenStudents,
    (student) => getAccountId(student) !== undefined,
  );
  const hasChoice = choice.chosenStudents.length > 0;

  function getTagLabel(student: Student): string | undefined {
    if (!student.isEnrolled) return t('accounts.selection.notEnrolled');
    return getAccountId(student) && t('accounts.selection.alreadyAdded');
  }

  function getButtonLabel(): string {
    if (newStudents.length === 0) return t('common.actions.continue');
    if (isOtherAccount) return t('accounts.selection.addAsAnother');
    return t('accounts.selection.add', { count: newStudents.length });
  }

  return (
    <ScrollScreen
      header={<BackHeader title={t('accounts.selection.title')} />}
      footer={
        <>
          {flow.error && <LoginErrorCard error={flow.error} />}
          <Button
            label={getButtonLabel()}
            isDisabled={!hasChoice}
            isLoading={flow.isBusy}
            onPress={() => flow.submitStudents(pending, [...newStudents, ...addedStudents])}
          />
        </>
      }
    >
      {isOtherAccount ? (
        <Banner variant="warning" message={t('accounts.selection.otherAccount')} />
      ) : (
        <Text className="px-1 text-muted">{t('accounts.selection.instructions')}</Text>
      )}
      <RowGroup>
        {students.map((student) => (
          <StudentCheckboxRow
            key={student.studentKey}
            student={student}
            choice={choice}
            tagLabel={getTagLabel(student)}
            // A sign-in never removes a profile from its account.
            isDisabled={
              !student.isEnrolled ||
              (storedAccountId !== undefined && getAccountId(student) === storedAccountId)
            }
          />
        ))}
      </RowGroup>
      {!hasChoice && <FieldMessage error={t('accounts.selection.required')} />}
    </ScrollScreen>
  );
}
