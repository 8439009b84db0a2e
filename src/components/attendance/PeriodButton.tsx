import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { Period } from '../../domain/period';
import { selectSchoolYear } from '../../store/accounts/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import { useProfileId } from '../app/ProfileScope';
import { OptionSheet } from '../overlays/OptionSheet';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

export interface PeriodProps {
  period: Period;
  onPeriodChange: (period: Period) => void;
}

/** The hero card's caption, which opens the choice of the school year or one term. */
export function PeriodButton({ period, onPeriodChange }: PeriodProps) {
  const { t } = useTranslation();
  const profileId = useProfileId();
  const terms = useAppSelector((state) => selectSchoolYear(state, profileId)?.terms) ?? [];
  const [isChoosing, setIsChoosing] = useState(false);
  const periods: Period[] = ['year', ...terms.map(({ number }) => number)];

  const getPeriodLabel = (value: Period) =>
    value === 'year' ? t('school.attendance.schoolYear') : t('common.term', { term: value });

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('school.attendance.period')}, ${getPeriodLabel(period)}`}
        aria-expanded={isChoosing}
        onPress={() => setIsChoosing(true)}
        className="-my-2.5 min-h-11 flex-row items-center self-start active:opacity-60"
      >
        <Text variant="label" className="shrink text-hero-muted">
          {getPeriodLabel(period)}
        </Text>
        <Icon name="expand-more" color="heroMuted" size={20} />
      </Pressable>
      <OptionSheet
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('school.attendance.period')}
        options={periods.map((value) => ({ value, label: getPeriodLabel(value) }))}
        value={period}
        onChange={onPeriodChange}
      />
    </>
  );
}
