import { extraClassSchema, toExtraClassLessons } from './extraClasses';
import { lessonSchema, toLessons } from './lessons';

const ROW = {
  Id: 7,
  DateAt: '2026-11-05',
  TimeSlot: { Position: 6, Start: '12:45', End: '13:30' },
  Subject: { Name: 'Chemia' },
  TeacherPrimary: { Name: 'Ewa', Surname: 'Lis' },
  Room: { Code: '12' },
};
const PLANNED = { subject: 'Chemia', teacher: 'Ewa Lis', room: '12' };
const SLOT_2 = { Position: 2, Start: '08:55', End: '09:40' };

const mapLesson = (fields) => toLessons(lessonSchema.parse({ ...ROW, ...fields }));
const mapChange = (Type, fields = {}) =>
  mapLesson({ Substitution: { Change: { Type }, ...fields } });

describe('a timetable row', () => {
  it('has an id that includes its date', () => {
    expect(mapLesson({})).toMatchObject([
      { ...PLANNED, id: 'lesson:7:2026-11-05', slot: 6, startTime: '12:45', state: 'normal' },
    ]);
  });

  it("is dropped when it is another group's", () => {
    expect(mapLesson({ Visible: false })).toEqual([]);
  });

  it('takes its title from Event when it has no subject', () => {
    expect(mapLesson({ Subject: null, Event: 'Apel' })[0].subject).toBe('Apel');
  });

  it('is unreadable without any title', () => {
    expect(lessonSchema.safeParse({ ...ROW, Subject: null }).success).toBe(false);
  });

  it.each([
    [0, {}, 'normal'],
    [1, {}, 'cancelled'],
    [2, {}, 'substitute'],
    [3, {}, 'substitute'],
    [4, {}, 'cancelled'],
    [0, { Room: { Code: '3' } }, 'substitute'],
    [2, { ClassAbsence: true }, 'cancelled'],
    [2, { TeacherAbsenceEffectName: 'Uczniowie zwolnieni do domu' }, 'cancelled'],
    [2, { TeacherAbsenceEffectName: 'Okienko dla uczniów' }, 'cancelled'],
  ])('with change type %d and %j is %s', (type, fields, expectedState) => {
    expect(mapChange(type, fields).map(({ state }) => state)).toEqual([expectedState]);
  });

  it("prefers the substitution's change to the row's", () => {
    const fields = { Change: { Type: 1 }, Substitution: { Change: { Type: 2 } } };
    expect(mapLesson(fields)[0].state).toBe('substitute');
  });

  it('keeps the planned details of a substitution', () => {
    const fields = { TeacherPrimary: { Name: 'Jan', Surname: 'Kot' }, NoRoom: true };
    expect(mapChange(2, fields)).toMatchObject([
      { subject: 'Chemia', teacher: 'Jan Kot', room: null, original: PLANNED },
    ]);
  });

  it('lists each distinct remark once', () => {
    const fields = { Reason: 'Wycieczka', PupilNote: 'Wycieczka ', Description: 'Zbiórka o 8' };
    expect(mapChange(1, fields)[0].note).toBe('Wycieczka\nZbiórka o 8');
  });

  it('becomes two linked lessons when it is moved', () => {
    expect(mapChange(3, { ChangeDateAt: '2026-11-03', TimeSlot: SLOT_2 })).toMatchObject([
      { date: '2026-11-05', state: 'cancelled', movedTo: { date: '2026-11-03', slot: 2 } },
      {
        id: 'lesson:7:2026-11-05:moved',
        date: '2026-11-03',
        slot: 2,
        endTime: '09:40',
        state: 'shifted',
        movedFrom: { date: '2026-11-05', slot: 6 },
      },
    ]);
  });
});

describe('an extra class', () => {
  const mapExtraClass = (Substitution) =>
    toExtraClassLessons(
      extraClassSchema.parse({
        ...ROW,
        TimeSlot: { Position: -1, Start: '14:00', End: '15:00' },
        SchedulePupilDescription: '',
        ExtraDescription: 'Szachy',
        Substitution,
      }),
    );

  it('has no slot, and the first non-empty description as its title', () => {
    expect(mapExtraClass(null)).toMatchObject([
      { slot: null, subject: 'Szachy', isExtraClass: true },
    ]);
  });

  it('is cancelled when the class is away', () => {
    expect(mapExtraClass({ ClassAbsence: true })).toMatchObject([{ state: 'cancelled' }]);
  });

  it('is moved when its time changes', () => {
    expect(mapExtraClass({ TimeStart: '15:00', TimeEnd: '16:00' })).toMatchObject([
      { state: 'cancelled', startTime: '14:00' },
      { state: 'shifted', startTime: '15:00', endTime: '16:00' },
    ]);
  });
});
