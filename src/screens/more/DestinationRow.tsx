import { useTranslation } from 'react-i18next';

import { SettingsRow, Tag } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import type { SettingsRowProps } from '../../components/lists/SettingsRow';
import type { Resource } from '../../domain/model';
import { useAppSelector } from '../../store/hooks';
import { selectIsResourceAvailable } from '../../store/journal/journalSelectors';

interface DestinationRowProps extends SettingsRowProps {
  /** Replaces `value` when it is above 0. */
  unseenCount?: number;
  /** What the destination lists. The row says so when the journal does not offer it. */
  resource?: Resource;
}

export function DestinationRow({ unseenCount = 0, resource, ...rowProps }: DestinationRowProps) {
  const { t } = useTranslation();
  const profileId = useProfileId();
  const isAvailable = useAppSelector(
    (state) => !resource || selectIsResourceAvailable(state, profileId, resource),
  );

  if (!isAvailable) return <SettingsRow {...rowProps} value={t('school.more.unavailable')} />;
  if (unseenCount === 0) return <SettingsRow {...rowProps} />;
  const unseenLabel = t('common.newCount', { count: unseenCount });
  return <SettingsRow {...rowProps} trailing={<Tag label={unseenLabel} tint="red" />} />;
}
