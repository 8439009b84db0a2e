import { createAttendance } from '../../../test/support/records';
import { findUnexcusedAbsences } from './attendanceSummary';
import { createExcuseRequest } from './excuseRequest';

const student = {
  studentName: 'Zofia Kowalska',
  className: '7B',
  accountHolderName: 'Anna Kowalska',
  formTutorName: 'Ewa Wójcik',
};

const createDays = (positions) =>
  findUnexcusedAbsences(positions.map((fields) => createAttendance({ ...fields, type: 'absent' })));

it('addresses the form tutor and lists the dates and lessons in Polish, oldest first', () => {
  const days = createDays([
    { date: '2027-01-11', slot: 2 },
    { date: '2027-01-11', slot: 0 },
    { date: '2026-12-18', slot: 4 },
  ]);

  expect(createExcuseRequest(student, days)).toEqual({
    recipientName: 'Ewa Wójcik',
    subject: 'Usprawiedliwienie nieobecności – Zofia Kowalska',
    text: [
      'Dzień dobry,',
      '',
      'proszę o usprawiedliwienie nieobecności mojego dziecka (Zofia Kowalska, klasa 7B):',
      '– 18 grudnia 2026 r. (piątek), lekcja nr 4',
      '– 11 stycznia 2027 r. (poniedziałek), lekcje nr 0, 2',
      '',
      'Z poważaniem',
      'Anna Kowalska',
    ].join('\n'),
  });
});

it('omits the class, the lesson number and the signature when the journal has none', () => {
  const { text } = createExcuseRequest(
    { ...student, className: '', accountHolderName: null },
    createDays([{ date: '2027-01-11', slot: null }]),
  );

  expect(text).toMatch(
    /\(Zofia Kowalska\):\n– 11 stycznia 2027 r. \(poniedziałek\)\n\nZ poważaniem$/,
  );
});
