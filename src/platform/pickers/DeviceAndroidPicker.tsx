import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from './dateTimePicker';
import { formatPickerValue, parsePickerValue } from './pickerValue';

const MONDAY = 1;

/** Android's picker is a system dialog. Opening it again on a render would reset the selection. */
export function DeviceAndroidPicker(props: DateTimePickerProps) {
  const { mode } = props;
  const confirmDate = useEffectEvent((date: Date) =>
    props.onConfirm(formatPickerValue(mode, date)),
  );
  const cancelPicker = useEffectEvent(() => props.onCancel());

  const openPicker = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, props.value),
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelPicker(),
      onError: () => cancelPicker(),
    });
  });

  useEffect(() => {
    openPicker();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
