import { groupByKey } from '../../domain/collections';
import type { LuckyNumberStatus } from '../../domain/luckyNumber';
import type { Profile } from '../../domain/model';
import { getToday } from '../../domain/schoolTime';
import { joinParts } from '../../domain/text';
import { selectProfiles } from '../../store/accounts/accountSelectors';
import { selectCollection } from '../../store/journal/journalSelectors';
import { selectProfileLog } from '../../store/notifications/notificationSelectors';
import type { RootState } from '../../store/rootReducer';
import { selectLuckyNumberStatus } from '../../store/timetable/timetableSelectors';
import type { Localizer } from '../../translations/localizer';
import { createLogActions, type Delivery, type NotificationContent } from './delivery';
import { formatFirstNames } from './describeChange';

interface ProfileNumber {
  profile: Profile;
  status: LuckyNumberStatus & { timing: 'today' | 'tomorrow' | 'later' };
}

/** The number that the first load of the resource finds is consumed silently. */
function findFirstLoadDeliveries(state: RootState): Delivery[] {
  return selectProfiles(state)
    .filter(({ id }) => selectProfileLog(state, id).luckyNumberDate === undefined)
    .filter(({ id }) =>
      selectCollection(state, id, 'scopes').some(
        ({ resource, loadedAt }) => resource === 'luckyNumbers' && loadedAt !== null,
      ),
    )
    .map((profile) => {
      const luckyNumberDate = selectLuckyNumberStatus(state, profile.id, getToday())?.date ?? null;
      return {
        ...createLogActions([profile], { luckyNumberDate }, { luckyNumberDate }),
        content: null,
      };
    });
}

function findPendingNumber(state: RootState, profile: Profile): ProfileNumber[] {
  const handledDate = selectProfileLog(state, profile.id).luckyNumberDate;
  const status = selectLuckyNumberStatus(state, profile.id, getToday());
  if (handledDate === undefined || !status || status.timing === 'stale') return [];
  const isHandled = handledDate !== null && status.date <= handledDate;
  return isHandled ? [] : [{ profile, status: { ...status, timing: status.timing } }];
}

function createLuckyNumberContent(
  numbers: [ProfileNumber, ...ProfileNumber[]],
  { t, formatShortDate }: Localizer,
): NotificationContent {
  const { profile, status } = numbers.find((entry) => entry.status.isOwnNumber) ?? numbers[0];
  const date = formatShortDate(status.date);
  const matchingProfiles = numbers.filter((entry) => entry.status.isOwnNumber);
  const matchTexts = matchingProfiles.map((entry) =>
    t(`notifications.luckyNumber.${entry.profile.role}Match`, {
      name: formatFirstNames([entry.profile]),
    }),
  );
  const names = formatFirstNames(numbers.map((entry) => entry.profile));
  return {
    type: 'luckyNumber',
    identifier: `luckyNumber ${profile.id}`,
    title: t(`notifications.luckyNumber.${status.timing}`, { number: status.number, date }),
    body: matchTexts.join(' ') || joinParts([names, profile.schoolName]),
    link: { target: 'home', profileId: profile.id },
  };
}

/** One per school and day, whether the journal publishes the number on that day or earlier. */
export function findLuckyNumberDeliveries(state: RootState, localizer: Localizer): Delivery[] {
  const { luckyPopup, luckyPopupOnlyOwnNumber } = state.settings;
  const numbersBySchool = groupByKey(
    selectProfiles(state).flatMap((profile) => findPendingNumber(state, profile)),
    ({ profile, status }) => `${profile.schoolName} ${status.date} ${status.number}`,
  );
  const deliveries = [...numbersBySchool.values()].map((numbers): Delivery => {
    const hasOwnNumber = numbers.some(({ status }) => status.isOwnNumber);
    const isNotified = luckyPopup && (hasOwnNumber || !luckyPopupOnlyOwnNumber);
    return {
      ...createLogActions(
        numbers.map(({ profile }) => profile),
        { luckyNumberDate: numbers[0].status.date },
        { luckyNumberDate: null },
      ),
      content: isNotified ? createLuckyNumberContent(numbers, localizer) : null,
    };
  });
  return [...findFirstLoadDeliveries(state), ...deliveries];
}
