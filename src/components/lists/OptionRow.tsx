import type { ReactNode } from 'react';

import { Icon } from '../text/Icon';
import { ListRow } from './ListRow';

export type OptionValue = string | number | null;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

interface OptionRowProps {
  option: Option<OptionValue>;
  /** Undefined makes the row an action instead of one choice among several. */
  isSelected: boolean | undefined;
  onPress: () => void;
}

export function OptionRow({ option, isSelected, onPress }: OptionRowProps) {
  return (
    <ListRow
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      title={option.label}
      detail={option.detail}
      leading={option.leading}
      detailLineCount={2}
      titleTrailing={option.trailing}
      indicator={isSelected && <Icon name="check" color="accent" />}
      onPress={onPress}
    />
  );
}
