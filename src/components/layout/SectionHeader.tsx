import { clsx } from 'clsx';
import { View } from 'react-native';

import { Button, type ButtonAction } from '../buttons/Button';
import { Text } from '../text/Text';

interface SectionHeaderProps {
  title: string;
  action?: ButtonAction;
  /** A list has no gap between its items, so the header adds that space itself. */
  isInList?: boolean;
}

export function SectionHeader({ title, action, isInList = false }: SectionHeaderProps) {
  return (
    <View
      className={clsx(
        'min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 pl-1',
        isInList ? 'mb-0.5 mt-2' : '-mb-2.5 -mt-1',
      )}
    >
      <Text variant="section" role="heading" className="max-w-full">
        {title}
      </Text>
      {action && <Button variant="text" {...action} />}
    </View>
  );
}
