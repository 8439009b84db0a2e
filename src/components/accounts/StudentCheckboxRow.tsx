import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, CheckboxRow, Tag } from '..';
import type { Student } from '../../domain/model';
import { selectProfiles } from '../../store/accounts/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import { describeStudent } from './studentDescription';
import type { StudentChoice } from './useStudentChoice';

interface StudentCheckboxRowProps {
  student: Student;
  choice: StudentChoice;
  tagLabel?: string;
  isDisabled?: boolean;
}

export function StudentCheckboxRow(props: StudentCheckboxRowProps) {
  const { student, choice, tagLabel, isDisabled } = props;
  const { t } = useTranslation();
  const profiles = useAppSelector(selectProfiles);
  return (
    <CheckboxRow
      title={student.studentName}
      detail={describeStudent(student, profiles, t)}
      leading={<Avatar name={student.studentName} />}
      isChecked={choice.chosenStudents.includes(student)}
      isDisabled={isDisabled}
      onChange={(isChecked) => choice.setIsChosen(student, isChecked)}
    >
      {tagLabel ? (
        <View className="mt-1.5">
          <Tag tint="gray" label={tagLabel} />
        </View>
      ) : null}
    </CheckboxRow>
  );
}
