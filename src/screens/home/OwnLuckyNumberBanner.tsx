import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useProfile } from '../../components/app/ProfileScope';
import { useFormatters } from '../../translations/useFormatters';
import { useLuckyNumber } from './useLuckyNumber';

export function OwnLuckyNumberBanner() {
  const { t } = useTranslation();
  const { formatDayAndMonth } = useFormatters();
  const { role } = useProfile();
  const luckyNumber = useLuckyNumber();
  if (!luckyNumber?.isOwnNumber) return null;

  const { timing, date } = luckyNumber;
  const day =
    timing === 'today' || timing === 'tomorrow'
      ? t(`common.days.${timing}`)
      : t('home.luckyNumber.onDate', { date: formatDayAndMonth(date) });
  const message = t(`home.luckyNumber.own.${role}`, { day });
  return <Banner variant="success" icon="celebration" message={message} />;
}
