import { createMessage } from '../../../test/support/records';
import { toTimestamp } from '../schoolTime';
import { createSendAttempt, isAttemptDelivered } from './delivery';

const STARTED_AT = toTimestamp('2027-01-13', '10:22');
const CONTENT = {
  recipients: [
    { id: '1', name: 'Nowak Anna', group: 'teachers', description: null, remoteRef: '1' },
  ],
  subject: ' Zgoda ',
  text: 'Dzień dobry,\nwyrażam zgodę & dziękuję.',
  threadRef: null,
};

const createSentMessage = (overrides = {}) =>
  createMessage({
    folder: 'sent',
    recipientNames: ['Anna Nowak'],
    subject: 'Zgoda',
    preview: 'Dzień dobry, wyrażam zgodę & dziękuję.',
    sentAt: '2027-01-13 10:21:30',
    ...overrides,
  });

describe('isAttemptDelivered', () => {
  const attempt = createSendAttempt(CONTENT, [], STARTED_AT);

  it.each([
    'Dzień dobry, wyrażam zgodę & dziękuję.',
    'Dzień dobry, wyra…',
    'Dzień dobry, wyrażam zgodę &am',
  ])('recognises the preview "%s"', (preview) => {
    expect(isAttemptDelivered(attempt, [createSentMessage({ preview })])).toBe(true);
  });

  it.each([
    { subject: 'Re: Zgoda' },
    { preview: 'Dzień dobry, nie wyrażam zgody.' },
    { recipientNames: ['Piotr Zając'] },
    { sentAt: '2027-01-12 10:22:00' },
  ])('ignores a message with %j', (overrides) => {
    expect(isAttemptDelivered(attempt, [createSentMessage(overrides)])).toBe(false);
  });

  it('ignores an equal message that was in Sent before the attempt', () => {
    const sentMessages = [createSentMessage()];
    expect(
      isAttemptDelivered(createSendAttempt(CONTENT, sentMessages, STARTED_AT), sentMessages),
    ).toBe(false);
  });
});
