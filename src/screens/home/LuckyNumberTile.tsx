import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LuckyNumberStatus } from '../../domain/luckyNumber';
import { MISSING_VALUE } from '../../translations/numberFormatters';
import { useFormatters } from '../../translations/useFormatters';
import { LuckyNumberSheet } from './LuckyNumberSheet';
import { SummaryTile } from './SummaryTile';
import { useLuckyNumber } from './useLuckyNumber';

export function LuckyNumberTile() {
  const { t } = useTranslation();
  const { formatLongDate, formatShortDate } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const status = useLuckyNumber();
  const luckyNumber = status?.timing === 'stale' ? null : status;

  function formatLabel({ timing, date }: LuckyNumberStatus): string {
    if (timing === 'later') return t('home.luckyNumber.tileLater', { day: formatShortDate(date) });
    return t(timing === 'tomorrow' ? 'home.luckyNumber.tileTomorrow' : 'home.luckyNumber.tile');
  }

  const description = luckyNumber
    ? `${luckyNumber.number}, ${formatLongDate(luckyNumber.date)}`
    : t('home.tiles.noData');

  return (
    <>
      <SummaryTile
        icon="casino"
        tint="green"
        value={luckyNumber ? String(luckyNumber.number) : MISSING_VALUE}
        label={luckyNumber ? formatLabel(luckyNumber) : t('home.luckyNumber.tile')}
        aria-label={`${t('home.luckyNumber.title')}: ${description}`}
        onPress={() => setIsSheetVisible(true)}
      />
      <LuckyNumberSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
