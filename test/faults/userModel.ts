import fc from 'fast-check';

import type { StudentControls } from '../../dev/journals/studentControls';
import type { FakeCloudBackend, FakeCloudServer } from '../fakes/fakeCloud';
import type { TestPhone } from '../support/testPhone';
import { createQuizContent, saveDraft, saveEvent } from './userActions';

/** What one profile must hold. */
export interface ProfileModel {
  profileId: string;
  student: StudentControls;
  events: Map<string, { topic: string; isShared: boolean }>;
  doneEventIds: Set<string>;
  draftText: string | null;
  /** The server's ids of the grades that the school has added. */
  gradeIds: string[];
  classmateEventIds: string[];
  /** The number of those grades and events that a sync has had the chance to load. */
  syncedChangeCount: number;
}

export interface Model {
  profiles: ProfileModel[];
  isOnline: boolean;
}

export interface System {
  phone: TestPhone;
  server: FakeCloudServer;
  cloud: FakeCloudBackend;
  /** Returns a new UUID. */
  createId(): string;
}

type Step = (system: System, profile: ProfileModel, model: Model) => unknown;

export function setOnline({ phone, cloud }: System, model: Model, isOnline: boolean): void {
  model.isOnline = isOnline;
  phone.device.connectivity.setIsOnline(isOnline);
  cloud.setOnline(isOnline);
}

export async function syncProfile({ phone }: System, profile: ProfileModel, model: Model) {
  await phone.services.refresh.refreshProfiles([profile.profileId]);
  if (!model.isOnline) return;
  profile.syncedChangeCount = profile.gradeIds.length + profile.classmateEventIds.length;
}

/** Edits the profile's event number `eventIndex`, or adds one when it has fewer. */
function createSaveStep(eventIndex: number, isShared: boolean): Step {
  return ({ phone, createId }, { profileId, events }) => {
    const id = [...events.keys()][eventIndex] ?? createId();
    const topic = `Topic ${createId()}`;
    events.set(id, { topic, isShared });
    return saveEvent(phone, profileId, { id, topic, isShared });
  };
}

const STEPS: Record<string, Step> = {
  addEvent: createSaveStep(Infinity, false),
  addSharedEvent: createSaveStep(Infinity, true),
  editAndShareEvent: createSaveStep(0, true),
  editAndUnshareEvent: createSaveStep(0, false),
  deleteEvent({ phone }, { events }) {
    const [id] = events.keys();
    if (id === undefined) return;
    events.delete(id);
    return phone.services.events.deleteEvent(id);
  },
  toggleDone({ phone }, { profileId, events, doneEventIds }) {
    const id = [...events.keys()].at(-1) ?? 'journal-event';
    const isDone = !doneEventIds.delete(id);
    if (isDone) doneEventIds.add(id);
    return phone.services.events.setEventsDone(profileId, [id], isDone);
  },
  editDraft({ phone, createId }, profile) {
    profile.draftText = `Draft ${createId()}`;
    return saveDraft(phone, profile.profileId, profile.draftText);
  },
  addGrade(_system, { student, gradeIds }) {
    gradeIds.push(student.addGrade({ subject: 'Matematyka', value: '5' }));
  },
  shareAsClassmate({ phone, server, createId }, { profileId, classmateEventIds }) {
    const id = createId();
    const classKey = phone.getProfile(profileId).classKey ?? '';
    const content = createQuizContent('Mapa');
    server.publishEvent('classmate', { ...content, id, classKey, authorName: 'Kuba W.' });
    classmateEventIds.push(id);
  },
  switchProfile: ({ phone }, { profileId }) => phone.services.accounts.activateProfile(profileId),
  sync: syncProfile,
  toggleConnection: (system, _profile, model) => setOnline(system, model, !model.isOnline),
  async shareWithLostResponse(system, profile, model) {
    system.cloud.setResponseLost(true);
    await createSaveStep(0, true)(system, profile, model);
    await system.phone.services.sharing.sendQueue();
    system.cloud.setResponseLost(false);
  },
  restart: restartApp,
};

/** Nothing is flushed first, so only what a save has confirmed is certain to be stored. */
export async function restartApp(system: System): Promise<void> {
  system.phone = await system.phone.restart();
}

/** One command per step and profile, each followed by `checkInvariants`. */
export function createCommands(
  profileCount: number,
  checkInvariants: (model: Model, system: System) => void,
) {
  return Object.entries(STEPS).map(([stepName, runStep]) =>
    fc.nat(profileCount - 1).map((profileIndex): fc.AsyncCommand<Model, System> => ({
      check: () => true,
      async run(model, system) {
        await runStep(system, model.profiles[profileIndex], model);
        checkInvariants(model, system);
      },
      toString: () => `${stepName}(${profileIndex})`,
    })),
  );
}
