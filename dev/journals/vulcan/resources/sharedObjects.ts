import type { DemoBell, DemoSubject, DemoTeacher, DemoYear } from '../../demo/demoSchool';
import type { PupilRequest } from '../api/apiRequest';
import { deriveId, deriveUuid } from '../identifiers';
import type { VulcanSwitches } from '../switches';
import { formatTime } from './dateFields';

export function toSubject(subject: Pick<DemoSubject, 'id' | 'name' | 'shortName'>) {
  return {
    Id: subject.id,
    Key: deriveUuid('subject', subject.id),
    Name: subject.name,
    Kod: subject.shortName,
    Position: subject.id,
  };
}

export function toEmployee({ id, firstName, lastName }: DemoTeacher) {
  const displayName = `${firstName} ${lastName}`.trim();
  return { Id: id, Name: firstName, Surname: lastName, DisplayName: displayName };
}

export function toTimeSlot(switches: VulcanSwitches, { slot, startTime, endTime }: DemoBell) {
  return {
    Id: 100 + slot,
    Position: slot,
    Start: formatTime(switches, startTime),
    End: formatTime(switches, endTime),
    Display: `${startTime}-${endTime}`,
  };
}

export function toRoom(code: string) {
  return { Id: deriveId('room', code), Code: code };
}

export function getClassName(year: DemoYear): string {
  return `${year.classLevel}${year.classSymbol}`;
}

export function toClazz({ pupil, year }: PupilRequest) {
  return {
    Id: year.classId,
    Key: deriveUuid('class', pupil.school.unitSymbol, year.classId),
    DisplayName: getClassName(year),
    Symbol: year.classSymbol,
  };
}

export function toDistribution(groupName: string) {
  return {
    Id: deriveId('group', groupName),
    Key: deriveUuid('group', groupName),
    Shortcut: groupName,
    Name: groupName,
    PartType: 'Grupa',
  };
}
