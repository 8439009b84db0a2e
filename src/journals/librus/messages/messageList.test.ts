import { range } from 'es-toolkit';

import { createStubContext } from '../../../../test/journals/librusStubs';
import { loadMessagePage } from './messageList';

const createRow = (index) => ({
  messageId: String(index),
  senderName: 'Sekretariat',
  senderFirstName: '',
  senderLastName: '',
  topic: 'Zgoda',
  content: '',
  sendDate: `2026-10-10T08:${String(index).padStart(2, '0')}:00`,
  readDate: null,
});

function loadPage(json, pageNumber = 1, folder = 'inbox') {
  return loadMessagePage({ fetchJson: async () => json }, createStubContext(), folder, pageNumber);
}

const isCovered = (batch) => (sentAt) => batch.isInScope({ id: 'inbox-99', sentAt });
const STORED_TIMES = ['2026-10-01 08:00:00', '2026-10-10 08:20:30', '2026-11-01 08:00:00'];

it('accepts a bare array', async () => {
  expect((await loadPage([createRow(1)])).records).toMatchObject([
    { id: 'inbox-1', senderName: 'Sekretariat', sentAt: '2026-10-10 08:01:00', isRead: false },
  ]);
});

it('lists a sent message as read and from the account holder', async () => {
  const row = { ...createRow(1), readDate: undefined, receiverName: '' };
  expect((await loadPage({ data: [row] }, 1, 'sent')).records).toMatchObject([
    { id: 'sent-1', senderName: 'Marta Kowalska', recipientNames: [], isRead: true },
  ]);
});

it('covers with a full first page only the messages after its oldest one', async () => {
  const batch = await loadPage({ data: range(50).map(createRow), total: 200 });
  expect(STORED_TIMES.map(isCovered(batch))).toEqual([false, true, true]);
});

it('covers with a middle page only the messages between its ends', async () => {
  const batch = await loadPage({ data: range(50).map(createRow), total: 200 }, 2);
  expect(STORED_TIMES.map(isCovered(batch))).toEqual([false, true, false]);
});

it('covers nothing with an empty later page', async () => {
  const batch = await loadPage({ data: [], total: 50 }, 2);
  expect(STORED_TIMES.filter(isCovered(batch))).toEqual([]);
});
