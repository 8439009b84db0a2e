import { memoize, upperFirst } from 'es-toolkit';

import type { IconName } from './icons';
import { getNameTint, type TintName } from './tints';

interface SubjectAppearance {
  tint: TintName;
  icon: IconName;
  /** At most `MAX_SHORT_NAME_LENGTH` characters, for a timetable cell or the widget. */
  shortName: string;
}

const MAX_SHORT_NAME_LENGTH = 9;
const ABBREVIATION_LENGTH = 6;
const MAX_ACRONYM_LENGTH = 3;

/** The first match applies. A subject without a tint gets one from its short name. */
const COMMON_SUBJECTS: [pattern: RegExp, shortName: string, icon: IconName, tint?: TintName][] = [
  [/wychowanie fizyczne|wych\. ?fiz|^w-?f\b/, 'WF', 'sports-soccer', 'orange'],
  [/wychowawc|godz.* wych/, 'Wych.', 'groups'],
  [/matem/, 'Matem.', 'calculate', 'blue'],
  [/angielsk/, 'Angielski', 'translate', 'purple'],
  [/niemieck/, 'Niem.', 'language'],
  [/hiszpa[nń]sk/, 'Hiszp.', 'language'],
  [/francusk/, 'Franc.', 'language'],
  [/rosyjsk/, 'Rosyjski', 'language'],
  [/w[lł]osk/, 'Włoski', 'language'],
  [/[lł]aci[nń]/, 'Łacina', 'history-edu'],
  [/biolog/, 'Biologia', 'eco', 'green'],
  [/przyrod/, 'Przyroda', 'park', 'green'],
  [/chemi/, 'Chemia', 'science', 'teal'],
  [/fizyk/, 'Fizyka', 'bolt', 'indigo'],
  [/historia i tera/, 'HiT', 'newspaper'],
  [/histori/, 'Historia', 'account-balance', 'amber'],
  [/geograf/, 'Geogr.', 'public', 'olive'],
  [/informaty|komputer/, 'Inform.', 'computer', 'sky'],
  [/\bpolski/, 'Polski', 'menu-book', 'rose'],
  [/muzyk|muzyczn/, 'Muzyka', 'music-note'],
  [/plasty/, 'Plastyka', 'palette'],
  [/^technika$/, 'Technika', 'construction'],
  [/religi/, 'Religia', 'church'],
  [/^etyka/, 'Etyka', 'balance'],
  [/filozof/, 'Filoz.', 'psychology'],
  [/wiedza o spo|^wos$/, 'WOS', 'gavel'],
  [/obywatelsk/, 'Obywat.', 'how-to-vote'],
  [/edukacja dla bezp|^edb$/, 'EDB', 'health-and-safety'],
  [/zdrowotn/, 'Zdrowie', 'favorite'],
  [/w rodzinie|^wd[zż]$/, 'WDŻ', 'family-restroom'],
  [/biznes/, 'Biznes', 'business-center'],
  [/doradztwo/, 'Doradz.', 'work'],
  [/wczesnoszk/, 'Edukacja', 'auto-stories'],
  [/^zachowanie/, 'Zachow.', 'emoji-people'],
];

function abbreviateSubject(subject: string): string {
  const name = upperFirst(subject.trim().replace(/^(język|zajęcia|edukacja)\s+/i, ''));
  if (name.length <= MAX_SHORT_NAME_LENGTH) return name;
  return `${name.slice(0, ABBREVIATION_LENGTH).replace(/[\s.]+$/, '')}.`;
}

export const getSubjectAppearance = memoize((subject: string): SubjectAppearance => {
  const normalizedSubject = subject.trim().toLowerCase();
  const commonSubject = COMMON_SUBJECTS.find(([pattern]) => pattern.test(normalizedSubject));
  if (!commonSubject) {
    return { tint: getNameTint(subject), icon: 'school', shortName: abbreviateSubject(subject) };
  }
  const [, shortName, icon, tint = getNameTint(shortName)] = commonSubject;
  return { tint, icon, shortName };
});

/** `WF` for a long name that schools know by its acronym; any other name stays whole. */
export function getCompactSubjectName(subject: string): string {
  const { shortName } = getSubjectAppearance(subject);
  return shortName.length <= MAX_ACRONYM_LENGTH ? shortName : subject;
}
