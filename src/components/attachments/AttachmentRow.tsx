import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Attachment } from '../../domain/model';
import { joinParts } from '../../domain/text';
import { useFormatters } from '../../translations/useFormatters';
import { IconTile } from '../badges/IconTile';
import { ProgressBar } from '../feedback/ProgressBar';
import { ListRow } from '../lists/ListRow';
import { Icon } from '../text/Icon';
import { getFileAppearance } from './fileAppearance';
import { useAttachment } from './useAttachment';

const STATE_PRESENTATIONS = {
  remote: { labelKey: 'download', icon: 'file-download', color: 'accent' },
  downloading: { labelKey: 'downloading', icon: 'downloading', color: 'muted' },
  stored: { labelKey: 'open', icon: 'open-in-new', color: 'muted' },
} as const;

export function AttachmentRow({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation();
  const { formatFileSize, formatPercent } = useFormatters();
  const { state, progress, openAttachment } = useAttachment(attachment);
  const { labelKey, icon, color } = STATE_PRESENTATIONS[state];
  const isDownloading = state === 'downloading';
  const label = t(`messages.attachments.${labelKey}`, { name: attachment.name });
  const details = compact([
    t(`messages.attachments.states.${state}`),
    isDownloading && progress !== undefined && formatPercent(progress * 100),
    attachment.size !== null && formatFileSize(attachment.size),
  ]);

  return (
    <ListRow
      title={attachment.name}
      titleLineCount={2}
      detail={joinParts(details)}
      leading={<IconTile {...getFileAppearance(attachment.name)} />}
      indicator={<Icon name={icon} color={color} />}
      aria-label={label}
      aria-busy={isDownloading}
      onPress={() => void openAttachment()}
    >
      {isDownloading && (
        <View className="mt-1.5">
          <ProgressBar label={label} progress={progress} height={4} />
        </View>
      )}
    </ListRow>
  );
}
