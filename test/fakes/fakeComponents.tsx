import { useState } from 'react';
import { Button, TextInput, View } from 'react-native';

import type { DateTimePickerProps } from '../../src/platform/pickers/dateTimePicker';
import type { LoginWebViewProps } from '../../src/platform/webLogin/loginWebView';

export const PICKER_INPUT_TEST_ID = 'date-time-picker-input';
export const LOGIN_WEB_VIEW_TEST_ID = 'login-web-view';

/** A test types `YYYY-MM-DD` or `HH:mm` into the input and presses the confirm button. */
function FakeDateTimePicker(props: DateTimePickerProps) {
  const [value, setValue] = useState(props.value);

  return (
    <View>
      <TextInput testID={PICKER_INPUT_TEST_ID} value={value} onChangeText={setValue} />
      <Button title={props.cancelLabel} onPress={props.onCancel} />
      <Button title={props.confirmLabel} onPress={() => props.onConfirm(value)} />
    </View>
  );
}

/** A test acts as the page: `fireEvent(webView, 'message', message, pageUrl)`. */
function FakeLoginWebView(props: LoginWebViewProps) {
  return <View testID={LOGIN_WEB_VIEW_TEST_ID} {...props} />;
}

export const fakeComponents = {
  DateTimePicker: FakeDateTimePicker,
  LoginWebView: FakeLoginWebView,
};
