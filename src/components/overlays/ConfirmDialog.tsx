import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { FLOATING_SHADOW } from '../../theme/shape';
import { Button } from '../buttons/Button';
import { Text } from '../text/Text';
import { Overlay } from './Overlay';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Overlay placement="center" isVisible={isVisible} onClose={onCancel}>
      <View
        className="max-h-[85%] w-[86%] max-w-96 self-center rounded-hero bg-surface"
        style={FLOATING_SHADOW}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 p-5">
          <Text variant="headline" role="heading">
            {title}
          </Text>
          {message ? <Text className="text-muted">{message}</Text> : null}
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
            className="mt-3"
          />
          <Button
            variant="tonal"
            label={cancelLabel ?? t('common.actions.cancel')}
            onPress={onCancel}
          />
        </ScrollView>
      </View>
    </Overlay>
  );
}
