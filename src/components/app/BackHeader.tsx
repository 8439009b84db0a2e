import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';

import { StackHeader } from '../layout/StackHeader';

/** The header of a stack screen, whose button goes back. */
export function BackHeader(props: Omit<ComponentProps<typeof StackHeader>, 'onBack'>) {
  const navigation = useNavigation();
  return <StackHeader {...props} onBack={() => navigation.goBack()} />;
}
