import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { selectGradeStartYears } from '../../store/grades/gradeSelectors';
import { useAppSelector } from '../../store/hooks';

/** `2026/27` */
function formatSchoolYear(startYear: number): string {
  return `${startYear}/${String(startYear + 1).slice(-2)}`;
}

interface SchoolYearControlProps {
  startYear: number;
  onChange: (startYear: number) => void;
}

/** Appears once grades of an earlier school year are stored. */
export function SchoolYearControl({ startYear, onChange }: SchoolYearControlProps) {
  const { t } = useTranslation();
  const profileId = useProfileId();
  const startYears = useAppSelector((state) => selectGradeStartYears(state, profileId));
  if (startYears.length < 2) return null;
  return (
    <ChipGroup
      label={t('grades.schoolYear')}
      options={startYears.map((value) => ({ value, label: formatSchoolYear(value) }))}
      value={startYear}
      onChange={onChange}
    />
  );
}
