import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconButton, Text, useAppToast } from '../../components';
import { useServices } from '../../services/ServicesContext';

export function PageAddressCard({ pageUrl }: { pageUrl: string }) {
  const { t } = useTranslation();
  const { clipboard } = useServices().device;
  const { showToast } = useAppToast();

  function copyAddress() {
    clipboard.copyText(pageUrl).then(
      () => showToast(t('computer.addressCopied')),
      () => showToast(t('computer.copyFailed')),
    );
  }

  return (
    <Card isPadded={false} className="flex-row items-center gap-1 py-2 pl-4 pr-2">
      <View className="flex-1">
        <Text variant="label" selectable>
          {pageUrl}
        </Text>
      </View>
      <IconButton
        variant="plain"
        icon="content-copy"
        label={t('computer.copyAddress')}
        onPress={copyAddress}
      />
    </Card>
  );
}
