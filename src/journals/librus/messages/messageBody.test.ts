import { createStatusError } from '../api/responses';
import { fetchMessageBody, mapMessageBody } from './messageBody';

const MESSAGE = {
  id: 'inbox-7',
  folder: 'inbox',
  remoteRef: '7',
  recipientNames: ['Marta Kowalska'],
};
const DETAIL = {
  Message: 'WmdvZGE=',
  senderId: '31',
  senderFirstName: 'Anna',
  senderLastName: 'Nowak',
  noReply: 0,
};

it("addresses a reply to the sender's account", () => {
  expect(mapMessageBody({ data: DETAIL }, MESSAGE).reply).toMatchObject({
    recipient: { name: 'Anna Nowak', remoteRef: '31' },
    threadRef: '7',
  });
});

it('offers no reply when the journal forbids it', () => {
  expect(mapMessageBody({ data: { ...DETAIL, noReply: 1 } }, MESSAGE).reply).toBeNull();
});

it('gives two files with one name different ids', () => {
  const attachments = ['1', '2'].map((id) => ({ id, filename: 'Zgoda.pdf' }));
  const [first, second] = mapMessageBody({ data: { ...DETAIL, attachments } }, MESSAGE).attachments;
  expect(first.id).not.toBe(second.id);
});

it('opens a message that moved to the archive', async () => {
  const fetchJson = async (path) => {
    if (path !== 'archive/inbox/messages/7') throw createStatusError('notOffered', 404);
    return { data: DETAIL };
  };
  expect((await fetchMessageBody({ fetchJson }, MESSAGE)).content).toEqual([
    { spans: [{ text: 'Zgoda' }] },
  ]);
});
