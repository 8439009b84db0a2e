import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, FieldMessage, Text } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { getToday } from '../../domain/schoolTime';
import { calculateBellOffset } from '../../domain/timetable/countdown';
import { useServices } from '../../services/ServicesContext';
import { selectSchoolDay } from '../../store/timetable/timetableSelectors';

export function MeasureBellCard({ onMeasure }: { onMeasure: (offsetSec: number) => void }) {
  const { t } = useTranslation();
  const { store } = useServices();
  const profileId = useProfileId();
  const [isOutOfRange, setIsOutOfRange] = useState(false);

  function measureOffset(): void {
    const day = selectSchoolDay(store.getState(), profileId, getToday());
    const offsetSec = calculateBellOffset(day, Date.now());
    setIsOutOfRange(offsetSec === null);
    if (offsetSec !== null) onMeasure(offsetSec);
  }

  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <Text variant="section" role="heading">
          {t('settings.bellOffset.measureTitle')}
        </Text>
        <Text variant="detail">{t('settings.bellOffset.measureMessage')}</Text>
      </View>
      <View>
        <Button
          variant="tonal"
          icon="notifications-active"
          label={t('settings.bellOffset.measure')}
          onPress={measureOffset}
        />
        <FieldMessage error={isOutOfRange ? t('settings.bellOffset.noBell') : null} />
      </View>
    </Card>
  );
}
