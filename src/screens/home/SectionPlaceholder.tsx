import { useTranslation } from 'react-i18next';

import { Card, IconButton, IconTile, ListRow, SkeletonRows } from '../../components';
import { useIsSyncing, useRefresh } from '../../components/app/useRefresh';
import type { ResourceStatus } from '../../domain/sync/resourceStatus';
import type { IconName } from '../../theme/icons';

interface SectionPlaceholderProps {
  status: ResourceStatus;
  emptyIcon: IconName;
  emptyTitle: string;
}

/** A one-row `ResourcePlaceholder`, since Home can show several. Its tab has the full state. */
export function SectionPlaceholder({ status, emptyIcon, emptyTitle }: SectionPlaceholderProps) {
  const { t } = useTranslation();
  const isSyncing = useIsSyncing();
  const { onRefresh } = useRefresh();
  if (isSyncing && (status.state === 'pending' || status.state === 'failed')) {
    return <SkeletonRows rowCount={3} />;
  }

  function describeStatus(): { icon: IconName; title: string; detail?: string } {
    switch (status.state) {
      case 'pending':
        return { icon: 'cloud-off', title: t('home.notDownloaded') };
      case 'failed': {
        const detail = t(`sync.failures.${status.failureKind}`);
        return { icon: 'error-outline', title: t('common.states.failed'), detail };
      }
      case 'unavailable':
        return status.reason === 'notPublished'
          ? { icon: 'event-busy', title: t('sync.placeholders.notPublishedTitle') }
          : { icon: 'block', title: t('common.states.unavailable') };
      case 'loaded':
        return status.hasUnreadableRecords
          ? { icon: 'error-outline', title: t('sync.banners.unreadable') }
          : { icon: emptyIcon, title: emptyTitle };
    }
  }

  const { icon, ...text } = describeStatus();
  return (
    <Card isPadded={false}>
      <ListRow
        {...text}
        titleClassName="font-medium text-muted"
        leading={<IconTile icon={icon} tint="gray" />}
        trailingControl={
          status.state === 'failed' && (
            <IconButton
              variant="plain"
              icon="refresh"
              label={t('home.retrySection')}
              onPress={onRefresh}
            />
          )
        }
      />
    </Card>
  );
}
