import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AttendanceTotals } from '../../domain/attendance/attendanceSummary';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { useFormatters } from '../../translations/useFormatters';
import { HeroCard } from '../layout/HeroCard';
import { Text } from '../text/Text';
import { AttendanceRing } from './AttendanceRing';
import { PeriodButton, type PeriodProps } from './PeriodButton';

const COUNTED_TYPES = ['present', 'late', 'excused', 'absent'] as const;

export function AttendanceHero({
  totals: { percentage, countsByType },
  ...periodProps
}: PeriodProps & { totals: AttendanceTotals }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const isLargeText = useIsLargeText();
  return (
    <HeroCard className="gap-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <PeriodButton {...periodProps} />
          <Text
            variant="hero"
            className={clsx(percentage === null && 'font-regular text-hero-muted')}
          >
            {formatPercent(percentage)}
          </Text>
        </View>
        <AttendanceRing percentage={percentage} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-y-1">
        {COUNTED_TYPES.map((type) => (
          <View
            key={type}
            className={isLargeText ? 'w-1/2' : 'pr-1'}
            accessible
            aria-label={`${t(`school.attendance.types.${type}`)}: ${countsByType[type]}`}
          >
            <Text variant="rowTitle" isTabular className="font-bold text-on-hero">
              {countsByType[type]}
            </Text>
            <Text variant="detail" className="text-hero-muted">
              {t(`school.attendance.totals.${type}`)}
            </Text>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}
