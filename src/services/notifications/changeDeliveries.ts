import { difference, uniq, uniqBy } from 'es-toolkit';

import { groupByKey } from '../../domain/collections';
import { getChangeDeepLink, type DeepLink } from '../../domain/deepLink';
import type { Change, ChangeKind } from '../../domain/model';
import { joinParts } from '../../domain/text';
import { selectProfile, selectProfiles } from '../../store/accounts/accountSelectors';
import { selectChanges } from '../../store/changes/changeSelectors';
import { getRecordKey, notifiedFlagsSet } from '../../store/changes/changesSlice';
import type { RootState } from '../../store/rootReducer';
import type { Localizer } from '../../translations/localizer';
import type { Delivery, NotificationContent } from './delivery';
import { describeChange, formatFirstNames } from './describeChange';

/** More changes of one kind become one summary. */
const MAX_SEPARATE_CHANGE_COUNT = 3;

const SUMMARY_TARGETS: Record<ChangeKind, DeepLink['target']> = {
  grade: 'grades',
  message: 'messages',
  event: 'agenda',
  note: 'comments',
  lesson: 'timetable',
  absence: 'attendance',
};

/** One change at school, as each profile that it concerns detected it. */
type ChangeCopies = [Change, ...Change[]];

/** Changes of one kind that concern the same profiles. */
type ChangeGroup = [ChangeCopies, ...ChangeCopies[]];

/** Equal for the copies of a change: those of twins, or of one child's two logins. */
function getDeduplicationKey(state: RootState, { profileId, recordId, summary }: Change): string {
  const profile = selectProfile(state, profileId);
  const isClassWide = summary.kind === 'event' || summary.kind === 'lesson';
  const scopeKey = (isClassWide && profile?.classKey) || profile?.studentKey;
  return JSON.stringify([scopeKey, recordId, summary]);
}

function getProfileIds(changes: Change[]): string[] {
  return uniq(changes.map(({ profileId }) => profileId)).sort();
}

function createDelivery(changes: Change[], content: NotificationContent | null): Delivery {
  const changeIds = changes.map(({ id }) => id);
  return {
    profileIds: getProfileIds(changes),
    content,
    commitAction: notifiedFlagsSet({ changeIds, isNotified: true }),
    rollbackAction: notifiedFlagsSet({ changeIds, isNotified: false }),
  };
}

function createSingleContent(
  change: Change,
  names: string,
  localizer: Localizer,
): NotificationContent {
  const { event, headline, detail } = describeChange(change, localizer);
  return {
    type: change.summary.kind,
    // A later change of the record replaces this notification.
    identifier: getRecordKey(change),
    title: joinParts([names, event]),
    body: joinParts([headline, detail]),
    link: getChangeDeepLink(change),
  };
}

function createSummaryContent(
  changes: ChangeGroup,
  names: string,
  localizer: Localizer,
): NotificationContent {
  const { t } = localizer;
  const [[firstChange]] = changes;
  const { kind } = firstChange.summary;
  const lines = changes.slice(0, MAX_SEPARATE_CHANGE_COUNT).map(([change]) => {
    const { headline, detail } = describeChange(change, localizer);
    return joinParts([headline, detail]);
  });
  const remainingCount = changes.length - lines.length;
  return {
    type: kind,
    identifier: firstChange.id,
    title: joinParts([names, t(`notifications.summaries.${kind}`, { count: changes.length })]),
    body: [...lines, t('notifications.summaries.remainder', { remainingCount })].join('\n'),
    link: { ...getChangeDeepLink(firstChange), target: SUMMARY_TARGETS[kind], recordId: undefined },
  };
}

function createGroupDeliveries(
  state: RootState,
  changes: ChangeGroup,
  localizer: Localizer,
): Delivery[] {
  const profileIds = getProfileIds(changes[0]);
  const names = formatFirstNames(selectProfiles(state).filter(({ id }) => profileIds.includes(id)));
  if (changes.length > MAX_SEPARATE_CHANGE_COUNT) {
    const content = createSummaryContent(changes, names, localizer);
    return [createDelivery(changes.flat(), content)];
  }
  return changes.map((copies) =>
    createDelivery(copies, createSingleContent(copies[0], names, localizer)),
  );
}

export function findChangeDeliveries(state: RootState, localizer: Localizer): Delivery[] {
  const pendingChanges = selectChanges(state).filter(({ isNotified }) => !isNotified);
  const notifiableChanges = uniqBy([...pendingChanges].reverse(), getRecordKey)
    .filter(({ isSeen, summary }) => !isSeen && state.settings.notifyTypes[summary.kind])
    .reverse();
  const silentChanges = difference(pendingChanges, notifiableChanges);

  const copies = groupByKey(notifiableChanges, (change) => getDeduplicationKey(state, change));
  const groups = groupByKey(
    [...copies.values()],
    (changes) => `${changes[0].summary.kind} ${getProfileIds(changes).join()}`,
  );
  return [
    // First, so that a superseded change is never left pending behind its successor.
    ...(silentChanges.length > 0 ? [createDelivery(silentChanges, null)] : []),
    ...[...groups.values()].flatMap((group) => createGroupDeliveries(state, group, localizer)),
  ];
}
