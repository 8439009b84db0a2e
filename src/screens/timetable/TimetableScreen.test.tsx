import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { LIBRUS_LOGINS } from '../../../dev/journals/librus/testLogins';
import { installSchoolDayClock } from '../../../test/support/clock';
import {
  openLink,
  openTab,
  performAction,
  pressControl,
  renderSignedInApp,
  setIsOnline,
  syncApp,
  typeText,
  waitForToast,
  waitUntilIdle,
} from '../../../test/support/renderApp';
import * as lessonMarksModule from '../../components/lessons/useLessonMarks';
import { selectActiveProfileId } from '../../store/accounts/accountSelectors';
import { selectAgendaEvents } from '../../store/agenda/agendaSelectors';

installSchoolDayClock();

afterEach(() => jest.restoreAllMocks());

async function openTimetable(fontScale = 1) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  const { phone } = await renderSignedInApp(LIBRUS_LOGINS.student);
  await openTab('Timetable');
  await waitUntilIdle(phone);
  return { phone, student: phone.journals.librus.getStudent('zofia') };
}

const queryLesson = (name: RegExp) => screen.queryByRole('button', { name });

it('moves to the next week on a swipe to the left, and back with the button', async () => {
  await openTimetable();

  await performAction(() =>
    fireGestureHandler(getByGestureTestId('week-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: -30 },
      { state: State.END, translationX: -120 },
    ]),
  );
  expect(await screen.findByRole('heading', { name: '18–22 January' })).toBeOnTheScreen();

  await pressControl('This week');
  expect(screen.getByRole('heading', { name: '11–15 January' })).toBeOnTheScreen();
});

it('loads the week of a linked date on demand', async () => {
  const { phone } = await openTimetable();

  await openLink(phone, { target: 'timetable', date: '2027-03-03' });
  await waitUntilIdle(phone);

  expect(screen.getByRole('heading', { name: '1–5 March' })).toBeOnTheScreen();
  expect(queryLesson(/^Język polski, Monday, Lesson 1/)).toBeOnTheScreen();
});

it('loads an opened week when the connection returns', async () => {
  const { phone } = await openTimetable();
  await setIsOnline(phone, false);
  await openLink(phone, { target: 'timetable', date: '2027-03-03' });
  expect(screen.getByText(/hasn’t been downloaded yet/)).toBeOnTheScreen();

  await setIsOnline(phone, true);
  await waitUntilIdle(phone);

  expect(queryLesson(/^Język polski, Monday, Lesson 1/)).toBeOnTheScreen();
});

it('says that the timetable is not published when its request returns 403', async () => {
  const { phone } = await openTimetable();
  const fault = { kind: 'status', status: 403 } as const;
  phone.journals.network.faultRules.push({ urlPattern: /Timetables/, fault });

  await openLink(phone, { target: 'timetable', date: '2027-03-03' });
  await waitUntilIdle(phone);

  expect(screen.getByText('Timetable not published')).toBeOnTheScreen();
});

it('syncs only the shown week on "Refresh this week"', async () => {
  const { phone, student } = await openTimetable();
  student.cancelLesson({ date: '2027-01-14', slot: 2 });
  phone.journals.network.requests.length = 0;

  await pressControl('Refresh this week');
  await waitForToast('This week is up to date.');

  expect(queryLesson(/^Fizyka, Thursday, Lesson 2.*Cancelled/)).toBeOnTheScreen();
  const urls = phone.journals.network.requests.map(({ url }) => url);
  expect(urls.filter((url) => !url.includes('2027-01-11'))).toEqual([]);
});

it('marks a changed lesson as new until the user leaves its week', async () => {
  const { phone, student } = await openTimetable();
  student.cancelLesson({ date: '2027-01-14', slot: 2 });
  await syncApp(phone);
  expect(queryLesson(/^Fizyka, Thursday.*, New$/)).toBeOnTheScreen();

  await pressControl('Next week');
  await pressControl('Previous week');
  await waitUntilIdle(phone);

  expect(queryLesson(/^Fizyka, Thursday.*Cancelled/)).toBeOnTheScreen();
  expect(queryLesson(/, New$/)).toBeNull();
});

it('re-renders no lesson cell on a sync with no changes', async () => {
  const useLessonMarksSpy = jest.spyOn(lessonMarksModule, 'useLessonMarks');
  const { phone } = await openTimetable();
  expect(useLessonMarksSpy).toHaveBeenCalled();
  useLessonMarksSpy.mockClear();

  await syncApp(phone);

  expect(useLessonMarksSpy).not.toHaveBeenCalled();
});

it('shows one day at a time at 200 % font size, starting with today', async () => {
  await openTimetable(2);
  expect(queryLesson(/^Biologia, Wednesday/)).toBeOnTheScreen();
  expect(queryLesson(/^Fizyka, Thursday/)).toBeNull();

  await pressControl('Thu', 'radio');

  expect(queryLesson(/^Fizyka, Thursday/)).toBeOnTheScreen();
});

describe('lesson detail', () => {
  it('shows the old and the new value of a substitution', async () => {
    await openTimetable();

    await pressControl(/^Historia, Wednesday.*Substitute/);

    expect(screen.getByLabelText('Room: was 13, now 15')).toBeOnTheScreen();
  });

  it('shows both dates of a moved lesson', async () => {
    await openTimetable();

    await pressControl(/Moved to Thu, 14 January/);

    const label = 'When: was Fri, 15 January, lesson 7, now Thu, 14 January, lesson 1';
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('adds an event with the date, slot and subject of the lesson', async () => {
    const { phone } = await openTimetable();
    await pressControl(/^Chemia, Thursday, Lesson 3/);

    await pressControl('Add event');
    await typeText(/^Topic/, 'Kwasy');
    await pressControl('Save');
    await waitForToast('Event saved');
    await waitUntilIdle(phone);

    expect(await screen.findByRole('tab', { name: 'Undone' })).toBeOnTheScreen();
    const state = phone.store.getState();
    expect(selectAgendaEvents(state, String(selectActiveProfileId(state)))).toContainEqual(
      expect.objectContaining({ topic: 'Kwasy', date: '2027-01-14', slot: 3, subject: 'Chemia' }),
    );
  });
});
