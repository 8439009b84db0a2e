import type { DemoTeacher } from './demoSchool';

function createTeacher(
  id: number,
  firstName: string,
  lastName: string,
  role: DemoTeacher['role'] = 'teacher',
): DemoTeacher {
  return { id, firstName, lastName, role };
}

export const STAFF = {
  nowak: createTeacher(201, 'Anna', 'Nowak'),
  mazur: createTeacher(202, 'Joanna', 'Mazur'),
  sikora: createTeacher(203, 'Karolina', 'Sikora'),
  baran: createTeacher(204, 'Monika', 'Baran'),
  zajac: createTeacher(205, 'Piotr', 'Zając'),
  wojcik: createTeacher(206, 'Ewa', 'Wójcik'),
  lis: createTeacher(207, 'Barbara', 'Lis'),
  duda: createTeacher(208, 'Tomasz', 'Duda'),
  pawlak: createTeacher(209, 'Renata', 'Pawlak'),
  sowa: createTeacher(210, 'Michał', 'Sowa'),
  krol: createTeacher(211, 'Marek', 'Król'),
  wrobel: createTeacher(212, 'Agata', 'Wróbel'),
  bak: createTeacher(213, 'Paweł', 'Bąk'),
  kaczmarek: createTeacher(214, 'Dorota', 'Kaczmarek'),
  counsellor: createTeacher(215, 'Łucja', 'Żółkiewska', 'counsellor'),
  headteacher: createTeacher(216, 'Grażyna', 'Sadowska', 'headteacher'),
  secretary: createTeacher(217, '', 'Sekretariat', 'secretary'),
};

export function getTeacherName({ firstName, lastName }: DemoTeacher): string {
  return `${firstName} ${lastName}`.trim();
}
