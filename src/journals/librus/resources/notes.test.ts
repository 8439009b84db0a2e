import { createStubContext } from '../../../../test/journals/librusStubs';
import { loadNotes } from './notes';

it('maps Positive 0, 1 and 2 to negative, positive and neutral', async () => {
  const Notes = [0, '1', 2].map((Positive, Id) => ({
    Id,
    Positive,
    Text: 'Uwaga',
    Date: '2026-11-16',
  }));
  const { records } = await loadNotes(createStubContext({ Notes: { Notes } }));
  expect(records.map(({ category }) => category)).toEqual(['negative', 'positive', 'neutral']);
});
