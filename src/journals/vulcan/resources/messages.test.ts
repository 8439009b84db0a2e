import { messageSchema, toMessage } from './messages';

const ROW = {
  Id: 'key-1',
  ThreadKey: 'thread-1',
  Subject: 'Składka',
  Content: '<p>Dzień&nbsp;dobry</p>',
  SentAt: '2026-11-02T08:00:00',
  ReadAt: null,
  Sender: { GlobalKey: 'tutor', Name: 'Lis-Kot Ewa [LE] - P - (SP2)' },
  Receiver: [{ GlobalKey: 'parent', Name: 'Bąk Anna - R - Jan Bąk - (SP2)' }],
};

const mapMessage = (fields, folder = 'inbox') =>
  toMessage(messageSchema.parse({ ...ROW, ...fields }), folder, ['tutor']);

it('shows the names of people in place of the names of their boxes', () => {
  expect(mapMessage({}).message).toMatchObject({
    senderName: 'Lis-Kot Ewa',
    recipientNames: ['Bąk Anna'],
  });
});

it('keeps a box name that follows no pattern', () => {
  expect(mapMessage({ Sender: { Name: 'Sekretariat' } }).message.senderName).toBe('Sekretariat');
});

it('reads a message one of whose recipients has no name', () => {
  const Receiver = [...ROW.Receiver, { GlobalKey: 'deleted', Name: null }];
  expect(mapMessage({ Receiver }).message.recipientNames).toEqual(['Bąk Anna']);
});

it.each([
  ['inbox', null, false],
  ['inbox', '2026-11-02 09:00:00', true],
  ['sent', null, true],
])('in %s with ReadAt %s has isRead %s', (folder, ReadAt, expectedIsRead) => {
  expect(mapMessage({ ReadAt }, folder).message.isRead).toBe(expectedIsRead);
});

it("addresses a reply to the sender's box, in the same thread", () => {
  expect(mapMessage({}).body.reply).toMatchObject({
    recipient: { id: 'tutor', group: 'formTutors', remoteRef: ROW.Sender.Name },
    threadRef: 'thread-1',
  });
});

it('has different ids in the two folders', () => {
  expect(mapMessage({}, 'sent').message.id).not.toBe(mapMessage({}).message.id);
});
