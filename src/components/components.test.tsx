import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Modal } from 'react-native';

import { createI18n } from '../translations/i18n';
import {
  Button,
  Checkbox,
  ConfirmDialog,
  EmptyState,
  HeroCard,
  ListRow,
  OptionSheet,
  ProgressBar,
  RichTextView,
  SearchField,
  SegmentedControl,
  Select,
  SkeletonRows,
  SwitchRow,
  TabBarItem,
  TextField,
  ToastProvider,
  useAppToast,
} from '.';

const OPTIONS = [
  { value: null, label: 'None' },
  { value: 0, label: 'Lesson 0' },
];

const i18n = createI18n('en');
const handler = jest.fn();

function Providers({ children }) {
  return (
    <I18nextProvider i18n={i18n}>
      <ToastProvider>{children}</ToastProvider>
    </I18nextProvider>
  );
}

async function renderComponent(element) {
  render(element, { wrapper: Providers });
  // Icons render after their font has loaded.
  await act(async () => {});
}

const pressByRole = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

beforeEach(() => {
  jest.useFakeTimers();
  handler.mockClear();
});

describe('Button', () => {
  it('ignores a press while it is loading', async () => {
    await renderComponent(<Button label="Send" isLoading onPress={handler} />);
    pressByRole('button', 'Send');
    expect(handler).not.toHaveBeenCalled();
  });
});

describe('rows', () => {
  it('toggles a switch from its whole row', async () => {
    await renderComponent(<SwitchRow title="Night silence" value onChange={handler} />);
    fireEvent.press(screen.getByRole('switch', { name: 'Night silence', checked: true }));
    expect(handler).toHaveBeenCalledWith(false);
  });

  it('keeps a leading checkbox outside the press target of the row', async () => {
    const checkbox = <Checkbox label="Done" isChecked={false} onChange={handler} />;
    await renderComponent(<ListRow title="Essay" leadingControl={checkbox} onPress={jest.fn()} />);
    expect(screen.getByRole('button', { name: 'Essay' })).not.toContainElement(
      screen.getByRole('checkbox', { name: 'Done' }),
    );
  });
});

describe('choices', () => {
  it('marks the selected segment', async () => {
    await renderComponent(<SegmentedControl options={OPTIONS} value={0} onChange={handler} />);
    expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Lesson 0');
  });

  it('reports the option that is pressed in a Select once, and collapses', async () => {
    await renderComponent(
      <Select label="Slot" placeholder="None" options={OPTIONS} value={null} onChange={handler} />,
    );
    pressByRole('button', 'Slot, None');
    fireEvent.press(screen.getByText('Lesson 0'));
    expect(handler.mock.calls).toEqual([[0]]);
    expect(screen.queryByText('Lesson 0')).toBeNull();
  });

  it('closes an OptionSheet after a choice', async () => {
    await renderComponent(
      <OptionSheet
        isVisible
        title="Slot"
        options={OPTIONS}
        value={0}
        onChange={jest.fn()}
        onClose={handler}
      />,
    );
    pressByRole('radio', 'None');
    expect(handler).toHaveBeenCalledTimes(1);
  });
});

describe('fields', () => {
  it('reveals a password on request', async () => {
    await renderComponent(<TextField label="Password" value="secret" isPassword />);
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
    pressByRole('button', 'Show password');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('announces an error', async () => {
    await renderComponent(<TextField label="Topic" value="" error="Enter a topic" />);
    expect(screen.getByRole('alert', { name: 'Enter a topic' })).toBeOnTheScreen();
  });

  it('exposes the input through its ref', async () => {
    const inputRef = createRef();
    await renderComponent(<TextField label="Topic" value="" ref={inputRef} />);
    expect(inputRef.current.props['aria-label']).toBe('Topic');
  });

  it('clears a search', async () => {
    await renderComponent(<SearchField label="Search" value="trip" onChangeText={handler} />);
    pressByRole('button', 'Clear search');
    expect(handler).toHaveBeenCalledWith('');
  });
});

describe('ConfirmDialog', () => {
  it('cancels on the Android back button', async () => {
    await renderComponent(
      <ConfirmDialog
        isVisible
        title="Delete?"
        confirmLabel="Delete"
        onConfirm={jest.fn()}
        onCancel={handler}
      />,
    );
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(handler).toHaveBeenCalledTimes(1);
  });
});

describe('feedback', () => {
  it('runs the action of a toast and dismisses the toast', async () => {
    function DownloadButton() {
      const { showToast } = useAppToast();
      const action = { label: 'Retry', onPress: handler };
      return <Button label="Download" onPress={() => showToast('Download failed', action)} />;
    }
    await renderComponent(<DownloadButton />);
    pressByRole('button', 'Download');
    act(() => jest.advanceTimersByTime(500));
    pressByRole('button', 'Retry');
    act(() => jest.advanceTimersByTime(500));
    expect(handler).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Download failed')).toBeNull();
  });

  it('titles the unavailable state by default', async () => {
    await renderComponent(<EmptyState variant="unavailable" />);
    expect(screen.getByRole('heading')).toHaveTextContent('Not available for this e-journal');
  });

  it('labels skeleton rows as loading', async () => {
    await renderComponent(<SkeletonRows />);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeBusy();
  });

  it('limits progress to 100 percent', async () => {
    await renderComponent(
      <HeroCard>
        <ProgressBar label="Lesson" progress={1.2} />
      </HeroCard>,
    );
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
  });

  it('includes the badge count in the label of a tab', async () => {
    await renderComponent(
      <TabBarItem icon="mail" label="Messages" badgeCount={2} isSelected onPress={handler} />,
    );
    expect(screen.getByRole('tab')).toHaveAccessibleName('Messages, 2 new');
  });
});

describe('RichTextView', () => {
  it('reports the URL of a pressed link', async () => {
    const content = [
      { spans: [{ text: 'See ' }, { text: 'form', linkUrl: 'https://example.com' }] },
    ];
    await renderComponent(<RichTextView content={content} onLinkPress={handler} />);
    pressByRole('link', 'form');
    expect(handler).toHaveBeenCalledWith('https://example.com');
  });
});
