import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppLogo, Banner, RowGroup, ScrollScreen, SettingsRow, Text } from '../../components';
import { BackHeader } from '../../components/app/BackHeader';
import { TitledGroup } from '../../components/settings/TitledGroup';
import type { RootScreenProps } from '../../routes/routeParams';
import { useServices } from '../../services/ServicesContext';

const PRIVACY_TOPICS = [
  { topic: 'login', icon: 'lock', tint: 'green', usesCloud: false },
  { topic: 'journal', icon: 'smartphone', tint: 'blue', usesCloud: false },
  { topic: 'sharing', icon: 'groups', tint: 'purple', usesCloud: true },
  { topic: 'computer', icon: 'laptop', tint: 'sky', usesCloud: true },
  { topic: 'tracking', icon: 'visibility-off', tint: 'teal', usesCloud: false },
] as const;

export function AboutScreen({ navigation }: RootScreenProps<'About'>) {
  const { t } = useTranslation();
  const { environment, cloud } = useServices().device;
  const topics = PRIVACY_TOPICS.filter(({ usesCloud }) => cloud !== null || !usesCloud);

  return (
    <ScrollScreen header={<BackHeader title={t('settings.about.title')} />}>
      <View className="flex-row items-center gap-4 px-1 pb-1">
        <AppLogo size={64} />
        <View className="flex-1">
          <Text variant="title">{t('common.appName')}</Text>
          <Text variant="detail" selectable>
            {t('settings.about.version', { version: environment.version })}
          </Text>
        </View>
      </View>
      <Banner variant="info" message={t('accounts.addAccount.unofficial')} />

      <TitledGroup title={t('settings.about.privacyTitle')}>
        {topics.map(({ topic, icon, tint }) => (
          <SettingsRow
            key={topic}
            icon={icon}
            tint={tint}
            title={t(`settings.about.privacy.${topic}.title`)}
            detail={t(`settings.about.privacy.${topic}.detail`)}
          />
        ))}
      </TitledGroup>

      <RowGroup>
        <SettingsRow
          icon="description"
          title={t('settings.licences.title')}
          onPress={() => navigation.navigate('Licences')}
        />
      </RowGroup>
      <Text variant="detail" className="px-1">
        {t('settings.about.trademarks')}
      </Text>
    </ScrollScreen>
  );
}
