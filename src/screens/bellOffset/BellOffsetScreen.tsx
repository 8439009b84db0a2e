import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, HeroCard, ScrollScreen, Text, useAppToast } from '../../components';
import { BackHeader } from '../../components/app/BackHeader';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { formatOffset } from '../../components/settings/formatOffset';
import { useSaveSettings } from '../../components/settings/useSaveSettings';
import { normalizeSigns, parseBellOffsetInput } from '../../domain/numberInput';
import type { RootScreenProps } from '../../routes/routeParams';
import { useAppSelector } from '../../store/hooks';
import { selectBellOffset } from '../../store/timetable/timetableSelectors';
import { MeasureBellCard } from './MeasureBellCard';
import { OffsetStepper } from './OffsetStepper';

/** What the field holds just before the first digit is typed. */
const INCOMPLETE_INPUT_PATTERN = /^\s*[+-]?$/;

function getTiming(offsetSec: number) {
  if (offsetSec === 0) return 'onTime';
  return offsetSec > 0 ? 'late' : 'early';
}

export function BellOffsetScreen({ navigation }: RootScreenProps<'BellOffset'>) {
  const { t } = useTranslation();
  const { showToast } = useAppToast();
  const savedOffset = useAppSelector(selectBellOffset);
  const saveSettings = useSaveSettings();
  const [text, setText] = useState(String(savedOffset));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { value } = parseBellOffsetInput(text);
  const { discardDialog, allowLeaving } = useDiscardGuard(value !== savedOffset);
  const displayedOffset = value ?? savedOffset;
  const hasError =
    value === null && (isSubmitted || !INCOMPLETE_INPUT_PATTERN.test(normalizeSigns(text)));

  async function saveTypedOffset(): Promise<void> {
    setIsSubmitted(true);
    if (value === null || !(await saveSettings({ bellOffsetSec: value }))) return;
    allowLeaving();
    // A second tap during the save must not close the previous screen too.
    if (navigation.isFocused()) navigation.goBack();
  }

  async function saveMeasuredOffset(bellOffsetSec: number): Promise<void> {
    setText(String(bellOffsetSec));
    if (await saveSettings({ bellOffsetSec })) {
      showToast(t('settings.bellOffset.measured', { offset: formatOffset(bellOffsetSec) }));
    }
  }

  return (
    <ScrollScreen
      header={<BackHeader title={t('settings.bellOffset.title')} />}
      footer={<Button label={t('common.actions.save')} onPress={saveTypedOffset} />}
    >
      <HeroCard accessible aria-live="polite">
        <Text variant="hero">
          {t('settings.bellOffset.seconds', { offset: formatOffset(displayedOffset) })}
        </Text>
        <Text variant="label" className="text-hero-muted">
          {t(`settings.bellOffset.${getTiming(displayedOffset)}`)}
        </Text>
      </HeroCard>
      <OffsetStepper
        text={text}
        error={hasError ? t('settings.bellOffset.invalid') : null}
        onChangeText={setText}
        onSubmit={saveTypedOffset}
      />
      <MeasureBellCard onMeasure={saveMeasuredOffset} />
      {discardDialog}
    </ScrollScreen>
  );
}
