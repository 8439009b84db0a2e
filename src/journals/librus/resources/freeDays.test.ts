import { createStubContext } from '../../../../test/journals/librusStubs';
import { loadClassFreeDays, loadSchoolFreeDays } from './freeDays';

const DATES = { DateFrom: '2026-11-20', DateTo: '2026-11-20' };

it("keeps only the free lessons of the student's class", async () => {
  const ClassFreeDays = [
    { Id: 1, Class: { Id: 401 }, Type: { Id: 9 }, LessonNoFrom: 0, LessonNoTo: 3, ...DATES },
    { Id: 2, Class: { Id: 402 }, Type: { Id: 9 }, ...DATES },
  ];
  const context = createStubContext({
    ClassFreeDays: { ClassFreeDays },
    'Calendars/ClassFreeDays/Types': { Types: [{ Id: 9, Name: 'Wycieczka' }] },
  });
  expect((await loadClassFreeDays(context)).records).toMatchObject([
    { name: 'Wycieczka', slotRange: { firstSlot: 0, lastSlot: 3 } },
  ]);
});

it("leaves out the free days of the school's other units", async () => {
  const SchoolFreeDays = [
    { Id: 1, Name: 'Święto', ...DATES },
    { Id: 2, Name: 'Matura', Units: [{ Id: 84 }], ...DATES },
  ];
  const { records } = await loadSchoolFreeDays(
    createStubContext({ SchoolFreeDays: { SchoolFreeDays } }),
  );
  expect(records).toMatchObject([{ name: 'Święto' }]);
});
