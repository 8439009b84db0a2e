import { createLesson } from '../../../test/support/records';
import { getDetailChanges } from './lessonChanges';

const DETAILS = { subject: 'Historia', teacher: 'Piotr Zając', room: '13' };

it('lists only the fields that differ from the planned ones', () => {
  const lesson = createLesson({ ...DETAILS, room: '15', original: DETAILS });

  expect(getDetailChanges(lesson)).toEqual([{ field: 'room', previous: '13', current: '15' }]);
});

it('omits a field whose planned value is unknown', () => {
  const lesson = createLesson({ ...DETAILS, original: { ...DETAILS, room: null } });

  expect(getDetailChanges(lesson)).toEqual([]);
});
