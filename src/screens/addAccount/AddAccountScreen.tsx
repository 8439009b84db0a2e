import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppLogo,
  ListRow,
  RowGroup,
  ScrollScreen,
  SectionHeader,
  Tag,
  Text,
} from '../../components';
import { LoginMethodTile } from '../../components/accounts/LoginMethodTile';
import { PrivacyNote } from '../../components/accounts/PrivacyNote';
import { BackHeader } from '../../components/app/BackHeader';
import type { RootScreenProps } from '../../routes/routeParams';
import { useServices } from '../../services/ServicesContext';
import { selectProfiles } from '../../store/accounts/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import { useLanguage } from '../../translations/useLanguage';

function Welcome() {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5 pb-2 pt-8">
      <AppLogo />
      <Text variant="title" role="heading" className="mt-2.5">
        {t('accounts.addAccount.headline')}
      </Text>
      <Text className="text-muted">{t('accounts.addAccount.introduction')}</Text>
    </View>
  );
}

export function AddAccountScreen({ navigation }: RootScreenProps<'AddAccount'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const methods = useServices().sessions.adapters.flatMap(({ loginMethods }) => loginMethods);
  const hasProfiles = useAppSelector((state) => selectProfiles(state).length > 0);

  return (
    <ScrollScreen header={hasProfiles && <BackHeader title={t('accounts.addAccount.title')} />}>
      {!hasProfiles && <Welcome />}
      <SectionHeader title={t('accounts.addAccount.chooseSystem')} />
      <RowGroup>
        {methods.map((method) => (
          <ListRow
            key={method.id}
            title={method.name}
            detail={method.description[language]}
            leading={<LoginMethodTile method={method} />}
            hasChevron
            onPress={() => navigation.navigate('Login', { loginMethodId: method.id })}
          >
            {method.isExperimental && (
              <View className="mt-1.5">
                <Tag tint="amber" label={t('accounts.addAccount.experimental')} />
              </View>
            )}
          </ListRow>
        ))}
      </RowGroup>
      <PrivacyNote text={t('accounts.addAccount.privacy')} />
      <Text variant="detail" className="mt-auto text-center">
        {t('accounts.addAccount.unofficial')}
      </Text>
    </ScrollScreen>
  );
}
