import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components';
import type { MessageBody } from '../../domain/model';
import { useIsLargeText } from '../../theme/useIsLargeText';

export function MessageActions({ body }: { body: MessageBody }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const buttonClass = clsx(!isLargeText && 'grow');

  return (
    <View className={clsx('gap-3', !isLargeText && 'flex-row')}>
      <Button
        variant="secondary"
        icon="forward"
        label={t('messages.message.forward')}
        onPress={() => navigation.navigate('Compose', { forwardMessageId: body.id })}
        className={buttonClass}
      />
      {body.reply && (
        <Button
          icon="reply"
          label={t('messages.message.reply')}
          onPress={() => navigation.navigate('Compose', { replyToMessageId: body.id })}
          className={buttonClass}
        />
      )}
    </View>
  );
}
