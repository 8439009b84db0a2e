import type { EventType, LessonState } from '../domain/model';
import type { ColorScheme, HexColor } from './colors';

export interface Tint {
  foreground: HexColor;
  background: HexColor;
}

const LIGHT_TINTS = {
  blue: { foreground: '#2B55C7', background: '#E1E7F7' },
  rose: { foreground: '#B4234A', background: '#F4E0E6' },
  purple: { foreground: '#7037A9', background: '#EBE3F3' },
  green: { foreground: '#17703C', background: '#DFEBE4' },
  teal: { foreground: '#0B6B75', background: '#DDEAEC' },
  indigo: { foreground: '#4540B8', background: '#E5E4F5' },
  amber: { foreground: '#8A5200', background: '#EFE7DB' },
  olive: { foreground: '#4E6B0E', background: '#E6EADD' },
  orange: { foreground: '#A8420D', background: '#F3E5DD' },
  sky: { foreground: '#0B629B', background: '#DDE9F1' },
  red: { foreground: '#B71515', background: '#F5DEDE' },
  gray: { foreground: '#515B77', background: '#E7E8EC' },
} as const;

export type TintName = keyof typeof LIGHT_TINTS;

export const TINTS: Record<ColorScheme, Record<TintName, Tint>> = {
  light: LIGHT_TINTS,
  dark: {
    blue: { foreground: '#AEBEEA', background: '#2A3965' },
    rose: { foreground: '#E2ABBA', background: '#59283B' },
    purple: { foreground: '#C9B3DE', background: '#422F5B' },
    green: { foreground: '#A7C9B5', background: '#244236' },
    teal: { foreground: '#A2C7CB', background: '#1F4149' },
    indigo: { foreground: '#B8B6E4', background: '#333260' },
    amber: { foreground: '#D3BD9E', background: '#4B3822' },
    olive: { foreground: '#BCC7A3', background: '#364126' },
    orange: { foreground: '#DEB7A3', background: '#553326' },
    sky: { foreground: '#A2C3D9', background: '#1F3E56' },
    red: { foreground: '#E4A6A6', background: '#5A2429' },
    gray: { foreground: '#BDC1CB', background: '#373B4A' },
  },
};

export const EVENT_TYPE_TINTS: Record<EventType, TintName> = {
  test: 'red',
  quiz: 'purple',
  homework: 'sky',
  task: 'green',
  other: 'gray',
};

export const LESSON_STATE_TINTS: Record<LessonState, TintName> = {
  normal: 'gray',
  cancelled: 'red',
  substitute: 'amber',
  shifted: 'indigo',
};

const GRADE_TINTS: TintName[] = ['red', 'orange', 'amber', 'sky', 'green', 'purple'];

/** Red and gray are absent because they mean a warning and a missing value. */
const NAME_TINTS: TintName[] = [
  'blue',
  'rose',
  'purple',
  'green',
  'teal',
  'indigo',
  'amber',
  'olive',
  'orange',
  'sky',
];

/** Neighbours are far apart in hue, so that siblings are told apart at a glance. */
const PROFILE_TINTS: TintName[] = [
  'rose',
  'blue',
  'green',
  'purple',
  'orange',
  'teal',
  'olive',
  'amber',
];

export function getProfileTint(profileIndex: number): TintName {
  return PROFILE_TINTS[profileIndex % PROFILE_TINTS.length] ?? 'gray';
}

/** A half rounds down, so that `4+` (4.5) has the tint of 4 and `5-` (4.75) the tint of 5. */
export function getGradeTint(numeric: number | null): TintName {
  if (numeric === null) return 'gray';
  const wholeGrade = Math.max(1, Math.ceil(numeric - 0.5));
  return GRADE_TINTS[wholeGrade - 1] ?? 'purple';
}

/** Returns a stable tint for a person or an uncommon subject. */
export function getNameTint(name: string): TintName {
  const hash = Array.from(name.trim().toLowerCase()).reduce(
    (total, character) => (total * 31 + character.charCodeAt(0)) % 1_000_003,
    0,
  );
  return NAME_TINTS[hash % NAME_TINTS.length] ?? 'blue';
}
