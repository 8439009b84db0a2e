import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ThemeScope } from '../../theme/ThemeScope';

export interface OverlayProps {
  isVisible: boolean;
  /** Called for the backdrop, the Android back button and the iOS escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

const JUSTIFY_CLASSES = { top: 'justify-start', center: 'justify-center', bottom: 'justify-end' };

export function Overlay({
  isVisible,
  onClose,
  placement,
  children,
}: OverlayProps & { placement: keyof typeof JUSTIFY_CLASSES }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View
            onAccessibilityEscape={onClose}
            className={`flex-1 bg-scrim ${JUSTIFY_CLASSES[placement]}`}
          >
            <Pressable
              role="button"
              aria-label={t('common.actions.close')}
              onPress={() => onClose()}
              className="absolute inset-0"
            />
            {children}
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
