import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View } from 'react-native';

import { Button, Icon, Text } from '../../components';
import { useOpenUrl } from '../../components/app/useOpenUrl';
import { useTheme } from '../../theme/useTheme';
import { useLanguage } from '../../translations/useLanguage';
import { describeLoginError } from './describeLoginError';

/** For a screen's pinned footer, so a long message scrolls inside the card. */
export function LoginErrorCard({ error }: { error: Error }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { background } = useTheme().tints.red;
  const { title, advice, helpUrl } = describeLoginError(error, t, useLanguage());

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${advice}`);
  }, [title, advice]);

  return (
    <View className="max-h-52 rounded-field" style={{ backgroundColor: background }}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-3.5 py-3">
        <View accessible role="alert" className="flex-row gap-2.5">
          <Icon name="error" tint="red" size={20} />
          <View className="flex-1 gap-0.5">
            <Text variant="label" tint="red" className="font-extrabold">
              {title}
            </Text>
            <Text variant="label" tint="red" className="font-medium">
              {advice}
            </Text>
          </View>
        </View>
        {helpUrl ? (
          <Button
            variant="secondary"
            icon="open-in-new"
            label={t('sync.openSite')}
            onPress={() => openUrl(helpUrl)}
            className="mt-2.5"
          />
        ) : null}
      </ScrollView>
    </View>
  );
}
