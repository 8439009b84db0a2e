import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppToast } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import type { DateString } from '../../domain/model';
import { useServices } from '../../services/ServicesContext';

/** Reloads one week, and reports the outcome in a toast. */
export function useWeekRefresh(weekStart: DateString) {
  const { t } = useTranslation();
  const { showToast } = useAppToast();
  const { journalSync } = useServices();
  const profileId = useProfileId();

  const { mutate, isPending } = useMutation({
    async mutationFn(): Promise<string> {
      if (!(await journalSync.checkIsOnline())) return t('timetable.refreshNeedsConnection');
      const failure = await journalSync.loadWeek(profileId, weekStart);
      return failure ? t(`sync.failures.${failure.kind}`) : t('timetable.weekRefreshed');
    },
    onSuccess: (message) => showToast(message),
  });

  return { isRefreshing: isPending, onRefresh: useCallback(() => mutate(), [mutate]) };
}
