import { clsx } from 'clsx';
import { Pressable, View, type ViewProps } from 'react-native';

interface CardProps extends ViewProps {
  isPadded?: boolean;
  onPress?: () => void;
}

export function Card({ isPadded = true, onPress, className, ...viewProps }: CardProps) {
  const cardClasses = clsx('overflow-hidden rounded-card bg-surface', isPadded && 'p-4', className);
  if (!onPress) return <View className={cardClasses} {...viewProps} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(cardClasses, 'active:opacity-70')}
      {...viewProps}
    />
  );
}
