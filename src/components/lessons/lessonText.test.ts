import { abbreviateTeacher, formatRoom } from './lessonText';

it.each([
  ['Anna Nowak', 'A. Nowak'],
  ['Anna Maria Nowak-Lis', 'A. Nowak-Lis'],
  ['Anna Nowak, Piotr Zając', 'A. Nowak'],
  ['Wakat', 'Wakat'],
])('abbreviates the teacher %s as %s', (teacher, expected) => {
  expect(abbreviateTeacher(teacher)).toBe(expected);
});

it.each([
  ['24', 'Room 24'],
  ['B12', 'Room B12'],
  ['Hala', 'Hala'],
  ['sala 24', 'sala 24'],
])('formats the room %s as %s', (room, expected) => {
  const t = jest.fn().mockImplementation((_key, values) => `Room ${values.room}`);

  expect(formatRoom(room, t as never)).toBe(expected);
});
