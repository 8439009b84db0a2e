const { notifyManager } = require('@tanstack/react-query');
const { act, configure } = require('@testing-library/react-native');

// The first render of the whole app can be slow on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

// React Query notifies its observers from a timer, outside the test's own `act` calls.
notifyManager.setNotifyFunction((notify) => act(notify));

// @react-navigation/stack and react-native-toast-notifications import these deprecated modules.
const LIBRARY_DEPRECATION_PATTERN = /^(InteractionManager|SafeAreaView) has been deprecated/;
const printWarning = console.warn;
console.warn = (...values) => {
  if (!LIBRARY_DEPRECATION_PATTERN.test(String(values[0]))) printWarning(...values);
};
