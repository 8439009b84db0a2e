import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Banner, Text } from '../../components';
import type { RequestFailure } from '../../services/messages/requestFailure';
import { useTheme } from '../../theme/useTheme';

interface OlderMessagesFooterProps {
  isLoading: boolean;
  failure: RequestFailure | null;
  onRetry: () => void;
}

export function OlderMessagesFooter({ isLoading, failure, onRetry }: OlderMessagesFooterProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (isLoading) {
    return (
      <View accessible role="status" className="flex-row items-center justify-center gap-2 pt-4">
        <ActivityIndicator aria-hidden color={colors.muted} />
        <Text variant="detail" className="shrink">
          {t('messages.list.loadingOlder')}
        </Text>
      </View>
    );
  }
  if (failure === null) return null;
  const isOffline = failure === 'offline';
  return (
    <Banner
      variant={isOffline ? 'offline' : 'warning'}
      message={t(isOffline ? 'messages.list.olderOffline' : 'messages.list.olderFailed')}
      action={{ label: t('common.actions.retry'), onPress: onRetry }}
      className="mt-3"
    />
  );
}
