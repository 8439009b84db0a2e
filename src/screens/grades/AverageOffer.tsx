import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconButton, Text, useAppToast } from '../../components';
import { useSaveGradePreferences } from '../../components/grades/useSaveGradePreferences';
import { useAverageChoices } from './useAverageChoices';

/** Offers the first averaging option that the user has not answered. */
export function AverageOffer() {
  const { t } = useTranslation();
  const { showToast } = useAppToast();
  const savePreferences = useSaveGradePreferences();
  const choice = useAverageChoices().find(({ value }) => value === undefined);
  if (!choice) return null;

  const saveAnswer = (value: boolean | undefined) => savePreferences({ [choice.name]: value });

  async function acceptOffer() {
    if (!(await saveAnswer(true))) return;
    showToast(t('grades.options.applied'), {
      label: t('common.actions.undo'),
      onPress: () => void saveAnswer(undefined),
    });
  }

  return (
    <Card isPadded={false} className="flex-row py-1 pl-4 pr-1">
      <View className="flex-1 items-start pt-3">
        <Text variant="label" className="font-medium">
          {choice.offer}
        </Text>
        <Button variant="text" label={choice.acceptLabel} onPress={acceptOffer} className="-ml-1" />
      </View>
      <IconButton
        variant="plain"
        icon="close"
        label={t('grades.options.decline')}
        onPress={() => saveAnswer(false)}
      />
    </Card>
  );
}
