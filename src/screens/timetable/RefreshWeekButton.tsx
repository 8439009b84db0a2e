import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components';
import type { DateString } from '../../domain/model';
import { useWeekRefresh } from './useWeekRefresh';

export function RefreshWeekButton({ weekStart }: { weekStart: DateString }) {
  const { t } = useTranslation();
  const { isRefreshing, onRefresh } = useWeekRefresh(weekStart);
  return (
    <IconButton
      icon="refresh"
      label={t('timetable.refreshWeek')}
      isLoading={isRefreshing}
      onPress={onRefresh}
    />
  );
}
