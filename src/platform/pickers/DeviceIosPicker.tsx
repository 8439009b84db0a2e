import NativePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Button, Modal, PlatformColor, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DateTimePickerProps } from './dateTimePicker';
import { formatPickerValue, parsePickerValue } from './pickerValue';

/** British English has the 24-hour clock and the Monday-first week of a Polish school. */
const LOCALES = { pl: 'pl-PL', en: 'en-GB' };

/** The iOS picker is an inline view that reports every change, so a sheet adds the confirmation. */
export function DeviceIosPicker(props: DateTimePickerProps) {
  const { mode, title, confirmLabel, cancelLabel, onConfirm, onCancel } = props;
  const [selectedDate, setSelectedDate] = useState(() => parsePickerValue(mode, props.value));
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable accessible={false} style={styles.backdrop} onPress={onCancel} />
      <View
        onAccessibilityEscape={onCancel}
        style={[
          styles.sheet,
          { backgroundColor: PlatformColor('systemBackground'), paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.toolbar}>
          <Button title={cancelLabel} onPress={onCancel} />
          <Text role="heading" style={[styles.title, { color: PlatformColor('label') }]}>
            {title}
          </Text>
          <Button
            title={confirmLabel}
            onPress={() => onConfirm(formatPickerValue(mode, selectedDate))}
          />
        </View>
        <NativePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={selectedDate}
          locale={LOCALES[props.language]}
          themeVariant={props.colorScheme}
          style={styles.picker}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.4)' },
  // The negative margin puts the backdrop behind the rounded corners.
  sheet: { marginTop: -24, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  toolbar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 12 },
  title: { flex: 1, fontSize: 17, fontWeight: '600', textAlign: 'center' },
  picker: { alignSelf: 'center' },
});
