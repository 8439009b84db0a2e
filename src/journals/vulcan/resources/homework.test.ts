import { homeworkSchema, toHomework } from './homework';

const mapHomework = (fields) =>
  toHomework(homeworkSchema.parse({ Id: 1, DateAt: '2026-11-02', ...fields }));

it('is due on the assigned date when it has no deadline', () => {
  expect(mapHomework({ DeadlineAt: null }).date).toBe('2026-11-02');
});

it('has the first line as its topic and the rest as notes', () => {
  expect(mapHomework({ Content: 'Zadanie 1\r\nStrona 12' })).toMatchObject({
    topic: 'Zadanie 1',
    notes: 'Strona 12',
  });
});

it('gives two files with one name different ids', () => {
  const Attachments = ['a', 'b'].map((path) => ({
    Name: 'x.pdf',
    Link: `https://example.com/${path}`,
  }));
  const [first, second] = mapHomework({ Attachments }).attachments;
  expect(first.id).not.toBe(second.id);
});
