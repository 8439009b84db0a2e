import { useTranslation } from 'react-i18next';

import type { Period } from '../../domain/period';
import { selectGradePeriod } from '../../store/grades/gradePreferenceSelectors';
import { gradePeriodSelected } from '../../store/grades/gradePreferencesSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SegmentedControl } from '../controls/SegmentedControl';

/** Selects the period of every grade screen. */
export function PeriodControl() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <SegmentedControl<Period>
      label={t('grades.period.label')}
      options={[
        { value: 1, label: t('common.term', { term: 1 }) },
        { value: 2, label: t('common.term', { term: 2 }) },
        { value: 'year', label: t('grades.period.year') },
      ]}
      value={useAppSelector(selectGradePeriod)}
      onChange={(period) => dispatch(gradePeriodSelected(period))}
    />
  );
}
