import { useTranslation } from 'react-i18next';

import { selectGradePeriod } from '../../store/grades/gradePreferenceSelectors';
import { gradePeriodSelected } from '../../store/grades/gradePreferencesSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { ResourcePlaceholder } from '../app/ResourcePlaceholder';
import { useRefresh } from '../app/useRefresh';
import { EmptyState } from '../feedback/EmptyState';

/** Goes in place of a list that has no grades in the selected period. */
export function NoGradesPlaceholder() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const period = useAppSelector(selectGradePeriod);
  const { onRefresh } = useRefresh();
  const content =
    period === 'year'
      ? {
          message: t('grades.empty.message'),
          action: { label: t('common.actions.refresh'), onPress: onRefresh },
        }
      : {
          message: t('grades.empty.termMessage', { term: period }),
          action: {
            label: t('grades.empty.showYear'),
            onPress: () => dispatch(gradePeriodSelected('year')),
          },
        };
  return (
    <ResourcePlaceholder
      resource="grades"
      emptyState={<EmptyState icon="star" title={t('grades.empty.title')} {...content} />}
    />
  );
}
