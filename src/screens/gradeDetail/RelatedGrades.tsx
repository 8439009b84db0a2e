import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionHeader, SubjectTile } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { GradeRow } from '../../components/grades/GradeRow';
import { listOtherAttempts } from '../../domain/grades/gradeRows';
import type { Grade } from '../../domain/model';
import { selectCurrentStartYear, selectSubjectSummary } from '../../store/grades/gradeSelectors';
import { useAppSelector } from '../../store/hooks';

/** The other attempts of a retaken grade, and a link to the subject. */
export function RelatedGrades({ grade }: { grade: Grade }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profileId = useProfileId();
  const { subject, schoolYear } = grade;
  const isCurrentYear = useAppSelector(
    (state) => selectCurrentStartYear(state, profileId) === schoolYear,
  );
  const summary = useAppSelector((state) =>
    selectSubjectSummary(state, profileId, subject, 'year', schoolYear),
  );
  if (!summary) return null;
  const otherAttempts = listOtherAttempts(summary.rows, grade.id);

  return (
    <>
      {isCurrentYear && (
        <RowGroup>
          <ListRow
            title={t('grades.detail.openSubject')}
            leading={<SubjectTile subject={subject} size="small" />}
            hasChevron
            onPress={() => navigation.navigate('SubjectGrades', { subject })}
          />
        </RowGroup>
      )}
      {otherAttempts.length > 0 && (
        <>
          <SectionHeader title={t('grades.detail.otherAttempts')} />
          <RowGroup>
            {otherAttempts.map((attempt) => (
              <GradeRow key={attempt.id} grade={attempt} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
