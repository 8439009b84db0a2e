import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HeroCard, RowGroup, SettingsRow, Sheet, Text } from '../../components';
import { useProfile } from '../../components/app/ProfileScope';
import { getRegisterNumber } from '../../domain/luckyNumber';
import { useFormatters } from '../../translations/useFormatters';
import { OwnLuckyNumberBanner } from './OwnLuckyNumberBanner';
import { useLuckyNumber } from './useLuckyNumber';

interface LuckyNumberSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

function DrawnNumber() {
  const { t } = useTranslation();
  const { formatLongDate, formatShortDate } = useFormatters();
  const luckyNumber = useLuckyNumber();

  if (luckyNumber && luckyNumber.timing !== 'stale') {
    return (
      <HeroCard accessible>
        <Text variant="detail" className="text-hero-muted">
          {formatLongDate(luckyNumber.date)}
        </Text>
        <Text variant="hero">{luckyNumber.number}</Text>
      </HeroCard>
    );
  }
  return (
    <HeroCard accessible className="gap-1">
      <Text variant="headline" className="text-on-hero">
        {t('home.luckyNumber.notDrawn')}
      </Text>
      {luckyNumber && (
        <Text variant="detail" className="text-hero-muted">
          {t('home.luckyNumber.lastDrawn', {
            number: luckyNumber.number,
            date: formatShortDate(luckyNumber.date),
          })}
        </Text>
      )}
    </HeroCard>
  );
}

export function LuckyNumberSheet({ isVisible, onClose }: LuckyNumberSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const registerNumber = getRegisterNumber(profile);

  function openProfile() {
    onClose();
    navigation.navigate('ProfileDetail', { profileId: profile.id });
  }

  function openSettings() {
    onClose();
    navigation.navigate('Settings');
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('home.luckyNumber.title')}>
      <DrawnNumber />
      <OwnLuckyNumberBanner />
      <RowGroup>
        <SettingsRow
          icon="tag"
          tint="green"
          title={t(`home.luckyNumber.registerNumber.${profile.role}`)}
          detail={registerNumber === null ? t('home.luckyNumber.registerNumberMissing') : null}
          value={registerNumber?.toString()}
          onPress={openProfile}
        />
        <SettingsRow
          icon="notifications"
          tint="red"
          title={t('home.luckyNumber.popupSettings')}
          onPress={openSettings}
        />
      </RowGroup>
    </Sheet>
  );
}
