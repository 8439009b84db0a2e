import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';

export function NothingPlanned() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      title={t('agenda.empty.title')}
      message={t('agenda.empty.message')}
      action={{
        label: t('agenda.addEvent'),
        onPress: () => navigation.navigate('EventEditor', {}),
      }}
    />
  );
}
