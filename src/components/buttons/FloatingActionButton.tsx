import { Pressable } from 'react-native';

import type { IconName } from '../../theme/icons';
import { FLOATING_SHADOW } from '../../theme/shape';
import { Icon } from '../text/Icon';

interface FloatingActionButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function FloatingActionButton({ icon, label, onPress }: FloatingActionButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="h-[58px] w-[58px] items-center justify-center rounded-card bg-accent active:opacity-80"
      style={FLOATING_SHADOW}
    >
      <Icon name={icon} color="onAccent" size={28} />
    </Pressable>
  );
}
