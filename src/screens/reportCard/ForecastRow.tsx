import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { GradeChip, ListRow, SubjectTile } from '../../components';
import type { SubjectForecast } from '../../domain/grades/forecast';
import { gradePeriodSelected } from '../../store/grades/gradePreferencesSlice';
import { useAppDispatch } from '../../store/hooks';
import { useFormatters } from '../../translations/useFormatters';

interface ForecastRowProps {
  forecast: SubjectForecast;
  isExcludedFromHonours: boolean;
}

export function ForecastRow({ forecast, isExcludedFromHonours }: ForecastRowProps) {
  const { t } = useTranslation();
  const { formatAverage, formatDecimal } = useFormatters();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { subject, source, text, value, average } = forecast;
  const valueText = value === null ? text : formatDecimal(value);
  const details = compact([
    t(`grades.reportCard.sources.${source}`, { average: formatAverage(average) }),
    isExcludedFromHonours && t('grades.reportCard.excluded'),
  ]);

  function openSubject() {
    // The forecast uses the year's average, so the subject has to show the same period.
    dispatch(gradePeriodSelected('year'));
    navigation.navigate('SubjectGrades', { subject });
  }

  return (
    <ListRow
      aria-label={[subject, valueText, ...details].join(', ')}
      title={subject}
      detail={details.join('\n')}
      leading={<SubjectTile subject={subject} />}
      trailing={<GradeChip value={valueText} numeric={value} />}
      onPress={openSubject}
    />
  );
}
