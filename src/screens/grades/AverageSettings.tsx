import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup, SectionHeader, SwitchRow, Text } from '../../components';
import { useSaveGradePreferences } from '../../components/grades/useSaveGradePreferences';
import { useAverageChoices } from './useAverageChoices';

export function AverageSettings() {
  const { t } = useTranslation();
  const savePreferences = useSaveGradePreferences();
  const choices = useAverageChoices();
  return (
    <View>
      <SectionHeader title={t('grades.options.title')} isInList />
      {choices.length > 0 && (
        <RowGroup className="mb-2">
          {choices.map(({ name, value = false, title, detail }) => (
            <SwitchRow
              key={name}
              title={title}
              detail={detail}
              value={value}
              onChange={(isOn) => savePreferences({ [name]: isOn })}
            />
          ))}
        </RowGroup>
      )}
      <Text variant="detail" className="px-1">
        {t('grades.options.explanation')}
      </Text>
    </View>
  );
}
