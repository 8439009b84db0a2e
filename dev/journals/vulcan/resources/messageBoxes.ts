import type { DemoTeacher } from '../../demo/demoSchool';
import type { School } from '../directory';
import { deriveUuid } from '../identifiers';
import type { Access } from '../serverState';

export interface MessageBox {
  GlobalKey: string;
  Name: string;
}

export function getOwnBox({ account, pupil }: Access): MessageBox {
  const role = account.role === 'parent' ? `R - ${pupil.firstName} ${pupil.surname}` : 'U';
  return {
    GlobalKey: deriveUuid('box', account.name, pupil.name),
    Name: `${account.surname} ${account.firstName} - ${role} - (${pupil.school.shortName})`,
  };
}

export function getTeacherBox(school: School, teacher: DemoTeacher): MessageBox {
  const { firstName, lastName } = teacher;
  const initials = lastName.charAt(0) + firstName.charAt(0);
  const name = firstName ? `${lastName} ${firstName} [${initials}]` : lastName;
  return {
    GlobalKey: deriveUuid('box', school.unitSymbol, teacher.id),
    Name: `${name} - P - (${school.shortName})`,
  };
}
