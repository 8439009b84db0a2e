import { accounts } from './accounts';
import { agenda } from './agenda';
import { common } from './common';
import { computer } from './computer';
import { family } from './family';
import { grades } from './grades';
import { home } from './home';
import { messages } from './messages';
import { notifications } from './notifications';
import { school } from './school';
import { settings } from './settings';
import { sync } from './sync';
import { timetable } from './timetable';

export const pl = {
  accounts,
  agenda,
  common,
  computer,
  family,
  grades,
  home,
  messages,
  notifications,
  school,
  settings,
  sync,
  timetable,
};
