const { notifyManager } = require('@tanstack/react-query');
const { act, configure } = require('@testing-library/react-native');

// The first render of the whole app can be slow on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// React Query notifies its observers from a timer, outside the test's own `act` calls.
notifyManager.setNotifyFunction((notify) => act(notify));
