import { LIBRUS_LOGINS } from '../../../dev/journals/librus/testLogins';
import { installSchoolDayClock, setClock } from '../../../test/support/clock';
import { createClassmates, signInClassMember } from '../../../test/support/sharingPhones';
import { selectAgendaEvents } from '../../store/agenda/agendaSelectors';
import { StorageWriteError } from '../../store/persistence/storageFormat';
import { EventLimitError } from './eventLimit';

installSchoolDayClock();

async function createStudent() {
  const student = await signInClassMember(LIBRUS_LOGINS.student, null);
  const getAgenda = () => selectAgendaEvents(student.phone.store.getState(), student.profileId);
  return { ...student, getAgenda, storage: student.phone.device.keyValueStorage };
}

it('keeps an own event and its done flag across a restart, without Firebase', async () => {
  const student = await createStudent();
  const id = await student.saveQuiz({ isShared: false });
  await student.events.setEventsDone(student.profileId, [id], true);

  const restarted = await student.restart();

  expect(restarted.getEvents()).toMatchObject([{ id, isDone: true }]);
});

it('neither keeps nor publishes an event that could not be stored', async () => {
  const { author, getPublished } = await createClassmates();
  author.phone.device.keyValueStorage.failWritesAfter(0);

  await expect(author.saveQuiz()).rejects.toBeInstanceOf(StorageWriteError);

  author.phone.device.keyValueStorage.restoreWrites();
  await author.phone.syncProfiles();
  expect(author.getEvents()).toEqual([]);
  expect(getPublished()).toEqual([]);
});

it('keeps a shared event whose deletion could not be stored', async () => {
  const { author } = await createClassmates();
  const id = await author.saveQuiz();
  author.phone.device.keyValueStorage.failWritesAfter(0);

  await expect(author.events.deleteEvent(id)).rejects.toBeInstanceOf(StorageWriteError);

  expect(author.getEvents()).toMatchObject([{ id, shareStatus: 'published' }]);
});

it('does not publish an unchanged event again', async () => {
  const { author } = await createClassmates();
  const id = await author.saveQuiz();
  const publishEvent = jest.spyOn(author.cloud, 'publishEvent');

  await author.saveQuiz({ id });

  expect(publishEvent).not.toHaveBeenCalled();
});

it('refuses new events before the stored value reaches 1 MB', async () => {
  const { saveQuiz, storage } = await createStudent();
  async function saveLongEvents() {
    for (let index = 0; index < 200; index += 1) {
      await saveQuiz({ isShared: false, notes: '€'.repeat(2000) });
    }
  }

  await expect(saveLongEvents()).rejects.toBeInstanceOf(EventLimitError);

  expect(Math.max(...storage.writes.map(({ byteCount }) => byteCount))).toBeLessThan(1_000_000);
});

it('writes under 20 kB for a done toggle after 300 others', async () => {
  const { events, profileId, storage } = await createStudent();
  const eventIds = Array.from({ length: 300 }, (_, index) => String(index).padStart(36, '0'));
  await events.setEventsDone(profileId, eventIds, true);
  const byteCountBefore = storage.getWrittenByteCount();

  await events.setEventsDone(profileId, ['another'], true);

  expect(storage.getWrittenByteCount() - byteCountBefore).toBeLessThan(20_000);
});

it('changes the identity of only the toggled event', async () => {
  const { events, profileId, getAgenda } = await createStudent();
  const agendaBefore = getAgenda();

  await events.setEventsDone(profileId, [agendaBefore[0]?.id ?? ''], true);

  expect(getAgenda().filter((event) => !agendaBefore.includes(event))).toHaveLength(1);
});

it('returns the same agenda after a sync with no changes', async () => {
  const { phone, getAgenda } = await createStudent();
  const agendaBefore = getAgenda();

  await phone.syncProfiles();

  expect(getAgenda()).toBe(agendaBefore);
});

it('drops last year’s journal events from the agenda and keeps own events', async () => {
  const { phone, saveQuiz, getAgenda } = await createStudent();
  const id = await saveQuiz({ isShared: false });

  setClock('2027-09-01 10:00');
  phone.journals.librus.getStudent('zofia').startNextSchoolYear();
  await phone.syncProfiles();

  expect(getAgenda().filter(({ date }) => date < '2027-08-01')).toMatchObject([{ id }]);
});
