import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components';
import { SCREEN_MARGIN } from '../../theme/shape';
import { CARD_MARGIN } from './gridLayout';

const CELL_COUNTS_BY_DAY = [6, 7, 5, 7, 6];

export function GridSkeleton() {
  const { t } = useTranslation();
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-busy
      isPadded={false}
      className="flex-row gap-1 py-2 pl-[42px] pr-1"
      style={{ marginHorizontal: CARD_MARGIN - SCREEN_MARGIN }}
    >
      {CELL_COUNTS_BY_DAY.map((cellCount, dayIndex) => (
        <View key={dayIndex} className="flex-1 gap-1">
          <View className="my-[9px] h-[30px] w-[30px] self-center rounded-full bg-divider" />
          {range(cellCount).map((cellIndex) => (
            <View key={cellIndex} className="h-[60px] rounded-[10px] bg-divider" />
          ))}
        </View>
      ))}
    </Card>
  );
}
