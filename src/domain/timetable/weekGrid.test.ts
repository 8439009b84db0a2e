import fc from 'fast-check';

import { createLesson } from '../../../test/support/records';
import { addDaysToDate } from '../schoolTime';
import { createTimetable } from './schoolDay';
import { createWeekGrid, findGridPosition } from './weekGrid';

const WEEK_START = '2027-01-11';
const createGrid = (lessons, weekStart = WEEK_START) =>
  createWeekGrid(createTimetable(lessons.map(createLesson), []), weekStart);
const listSlots = (grid) => grid.rows.map((row) => row.slot);

describe('createWeekGrid', () => {
  it('shows Saturday and slot 0 only in the week that has them', () => {
    const lessons = [{}, { date: '2027-01-16', slot: 0 }, { date: '2027-01-18' }];
    const grids = [createGrid(lessons), createGrid(lessons, '2027-01-18')];
    expect(grids.map((grid) => grid.days.length)).toEqual([6, 5]);
    expect(grids.map(listSlots)).toEqual([[0, 1], [1]]);
  });

  it('inserts rows of extra classes by start time', () => {
    const extraClasses = ['14:00', '09:45'].map((startTime) => ({ slot: null, startTime }));
    expect(listSlots(createGrid([...extraClasses, { slot: 6 }, { slot: 1 }]))).toEqual([
      1,
      null,
      6,
      null,
    ]);
  });

  it('labels a row with its most frequent start time', () => {
    const shortenedLesson = { slot: 2, date: WEEK_START, startTime: '08:35' };
    const { rows } = createGrid([shortenedLesson, { slot: 2 }, { slot: 2, date: '2027-01-14' }]);
    expect(rows[0].startTime).toBe('08:55');
  });

  it('puts every lesson in exactly one cell, of its day and slot', () => {
    const lessonArbitrary = fc.record({
      date: fc.nat(6).map((dayIndex) => addDaysToDate(WEEK_START, dayIndex)),
      slot: fc.option(fc.nat(3)),
    });
    fc.assert(
      fc.property(fc.array(lessonArbitrary), (lessons) => {
        const { days, rows } = createGrid(lessons);
        const positionChecks = rows.flatMap((row) =>
          row.cells.flatMap((cell, dayIndex) =>
            cell.map(({ date, slot }) => date === days[dayIndex].date && slot === row.slot),
          ),
        );
        expect(positionChecks).toEqual(lessons.map(() => true));
      }),
    );
  });
});

describe('findGridPosition', () => {
  it.each([
    ['07:59', null],
    ['08:09', { rowIndex: 0, fraction: 0.2 }],
    ['08:50', { rowIndex: 1, fraction: 0 }],
    ['09:40', null],
  ])('maps %s to %j', (time, expected) => {
    expect(findGridPosition(createGrid([{ slot: 1 }, { slot: 2 }]).rows, time)).toEqual(expected);
  });
});
