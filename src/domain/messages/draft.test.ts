import { findDraftErrors, MAX_SUBJECT_LENGTH, MAX_TEXT_LENGTH } from './draft';

const createContent = (recipientCount, subjectLength, textLength) => ({
  recipients: Array.from({ length: recipientCount }, (_, index) => ({ id: `${index}` })),
  subject: ` ${'ż'.repeat(subjectLength)} `,
  text: `${'ż'.repeat(textLength)}\n`,
  threadRef: null,
});

describe('findDraftErrors', () => {
  it('accepts a message at every limit', () => {
    expect(findDraftErrors(createContent(3, MAX_SUBJECT_LENGTH, MAX_TEXT_LENGTH), 3)).toEqual({});
  });

  it('reports each field that is past its limit', () => {
    expect(
      findDraftErrors(createContent(4, MAX_SUBJECT_LENGTH + 1, MAX_TEXT_LENGTH + 1), 3),
    ).toEqual({
      recipients: 'tooManyRecipients',
      subject: 'subjectTooLong',
      text: 'textTooLong',
    });
  });

  it('treats whitespace as empty', () => {
    expect(findDraftErrors(createContent(0, 0, 0), 3)).toEqual({
      recipients: 'noRecipients',
      subject: 'noSubject',
      text: 'noText',
    });
  });
});
