import { fireEvent, screen } from '@testing-library/react-native';

import { waitForTransition } from './renderApp';

/** Like `press`, for a control that shows a toast: the toast appears from a timer, after `act`. */
export async function pressForToast(name: string | RegExp, text: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await screen.findAllByText(text);
  await waitForTransition();
}
