import { waitUntil } from '../support/waitUntil';
import { CONTRACT_SERVERS } from './contractServers';
import { deleteFirebaseApps } from './emulators';
import { createQuiz } from './sampleEvents';

afterEach(deleteFirebaseApps);

const createListener = () => ({ onEvents: jest.fn(), onError: jest.fn() });

describe.each(CONTRACT_SERVERS)('class sharing on %s', (_name, { createBackend }) => {
  let author, classmate, quiz;

  const fetchEvents = () => classmate.fetchClassEvents(quiz.classKey);

  beforeEach(async () => {
    author = createBackend();
    classmate = createBackend();
    quiz = createQuiz();
    await author.publishEvent(quiz);
  });

  it('gives concurrent sign-ins of one device one uid', async () => {
    const [firstUid, secondUid] = await Promise.all([classmate.signIn(), classmate.signIn()]);

    expect(secondUid).toBe(firstUid);
    expect(await author.signIn()).not.toBe(firstUid);
  });

  it("shows a published event to a classmate with the author's uid", async () => {
    expect(await fetchEvents()).toEqual([
      { ...quiz, authorUid: await author.signIn(), updatedAt: expect.any(Number) },
    ]);
  });

  it('does not show an event to another class', async () => {
    expect(await classmate.fetchClassEvents(createQuiz().classKey)).toEqual([]);
  });

  it('replaces an event that is published again', async () => {
    await author.publishEvent({ ...quiz, topic: 'Procenty', slot: null });

    expect(await fetchEvents()).toMatchObject([{ topic: 'Procenty', slot: null }]);
  });

  it('publishes no local field such as the done flag', async () => {
    await author.publishEvent({ ...quiz, isDone: true });

    expect((await fetchEvents())[0]).not.toHaveProperty('isDone');
  });

  it.each([
    ['a blank topic', { topic: '  ' }],
    ['a date that does not exist', { date: '2027-02-30' }],
    ['notes over 2,000 characters', { notes: 'a'.repeat(2001) }],
  ])('refuses %s', async (_description, fields) => {
    await expect(author.publishEvent({ ...quiz, ...fields })).rejects.toMatchObject({
      kind: 'permissionDenied',
    });
  });

  it("refuses a classmate's edit", async () => {
    await expect(classmate.publishEvent({ ...quiz, topic: 'Odwołana' })).rejects.toMatchObject({
      kind: 'permissionDenied',
    });
    expect(await fetchEvents()).toMatchObject([{ topic: quiz.topic }]);
  });

  it("refuses a classmate's deletion", async () => {
    await expect(classmate.deleteEvent(quiz.classKey, quiz.id)).rejects.toMatchObject({
      kind: 'permissionDenied',
    });
    expect(await fetchEvents()).toHaveLength(1);
  });

  it('accepts the deletion of an event that is already deleted', async () => {
    await author.deleteEvent(quiz.classKey, quiz.id);
    await author.deleteEvent(quiz.classKey, quiz.id);

    expect(await fetchEvents()).toEqual([]);
  });

  it('applies writes in call order', async () => {
    await Promise.all([
      author.publishEvent({ ...quiz, topic: 'Procenty' }),
      author.deleteEvent(quiz.classKey, quiz.id),
    ]);

    expect(await fetchEvents()).toEqual([]);
  });

  it('delivers the current events and each later change to a subscriber', async () => {
    const listener = createListener();
    const waitForEvents = (events) =>
      waitUntil(() => expect(listener.onEvents.mock.lastCall).toMatchObject([events]));
    const unsubscribe = classmate.subscribeToClass(quiz.classKey, listener);

    await waitForEvents([quiz]);
    await author.publishEvent({ ...quiz, topic: 'Procenty' });
    await waitForEvents([{ topic: 'Procenty' }]);
    await author.deleteEvent(quiz.classKey, quiz.id);
    await waitForEvents([]);

    expect(listener.onError).not.toHaveBeenCalled();
    unsubscribe();
  });

  it('delivers nothing to a listener that unsubscribed before sign-in finished', async () => {
    const removedListener = createListener();
    const activeListener = createListener();

    classmate.subscribeToClass(quiz.classKey, removedListener)();
    const unsubscribe = classmate.subscribeToClass(quiz.classKey, activeListener);
    await waitUntil(() => expect(activeListener.onEvents).toHaveBeenCalled());

    expect(removedListener.onEvents).not.toHaveBeenCalled();
    unsubscribe();
  });

  it("deletes and counts only the user's own events, in every class", async () => {
    const otherClassQuiz = createQuiz();
    const classmateQuiz = createQuiz({ classKey: quiz.classKey });
    await author.publishEvent(otherClassQuiz);
    await classmate.publishEvent(classmateQuiz);

    expect(await author.deleteMySharedData()).toBe(2);
    expect(await fetchEvents()).toMatchObject([classmateQuiz]);
    expect(await classmate.fetchClassEvents(otherClassQuiz.classKey)).toEqual([]);
  });
});
