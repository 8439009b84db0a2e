import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Card, SectionHeader, Text, useAppToast } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { NumberFieldRow } from '../../components/grades/NumberFieldRow';
import { useSaveGradePreferences } from '../../components/grades/useSaveGradePreferences';
import { DEFAULT_GRADE_THRESHOLDS, parseThresholdInputs } from '../../domain/grades/forecast';
import { MIN_GRADE } from '../../domain/gradeValue';
import { selectGradeThresholds } from '../../store/grades/gradePreferenceSelectors';
import { useAppSelector } from '../../store/hooks';
import { useFormatters } from '../../translations/useFormatters';

export function ThresholdsCard() {
  const { t } = useTranslation();
  const { formatAverage } = useFormatters();
  const { showToast } = useAppToast();
  const profileId = useProfileId();
  const savePreferences = useSaveGradePreferences();
  const savedThresholds = useAppSelector((state) => selectGradeThresholds(state, profileId));
  const [draftTexts, setDraftTexts] = useState<string[] | null>(null);
  const { discardDialog } = useDiscardGuard(draftTexts !== null);

  const texts = draftTexts ?? savedThresholds.map(formatAverage);
  const { thresholds, errors } = parseThresholdInputs(texts);
  const restoreAction = {
    label: t('grades.thresholds.restoreDefaults'),
    onPress: () => setDraftTexts(DEFAULT_GRADE_THRESHOLDS.map(formatAverage)),
  };

  function setThresholdText(editedIndex: number, editedText: string) {
    setDraftTexts(texts.map((text, index) => (index === editedIndex ? editedText : text)));
  }

  async function saveThresholds() {
    if (!thresholds || !(await savePreferences({ thresholds }))) return;
    Keyboard.dismiss();
    setDraftTexts(null);
    showToast(t('grades.thresholds.saved'));
  }

  return (
    <>
      <SectionHeader
        title={t('grades.thresholds.title')}
        action={isEqual(thresholds, DEFAULT_GRADE_THRESHOLDS) ? undefined : restoreAction}
      />
      <Card className="gap-2.5">
        <Text variant="detail">{t('grades.thresholds.explanation')}</Text>
        {errors.map((error, index) => (
          <NumberFieldRow
            key={index}
            label={t('grades.thresholds.label', { grade: MIN_GRADE + 1 + index })}
            value={texts[index] ?? ''}
            error={error && t(`grades.errors.average.${error}`)}
            onChange={(text) => setThresholdText(index, text)}
          />
        ))}
        <Button
          label={t('common.actions.save')}
          isDisabled={!draftTexts || !thresholds}
          onPress={saveThresholds}
        />
      </Card>
      {discardDialog}
    </>
  );
}
