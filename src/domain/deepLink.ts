import { attempt } from 'es-toolkit';
import { z } from 'zod';

import type { Change } from './model';

const URL_PREFIX = 'kajet://';

const deepLinkSchema = z.object({
  target: z.enum([
    'home',
    'timetable',
    'grades',
    'agenda',
    'messages',
    'grade',
    'event',
    'message',
    'attendance',
    'comments',
    'whats-new',
    'profile',
    'settings',
    'more',
  ]),
  /** The profile to activate first. */
  profileId: z.string().optional(),
  /** The grade, event or message to open. */
  recordId: z.string().optional(),
  /** A day of the timetable week to show. */
  date: z.iso.date().optional(),
});

export type DeepLink = z.infer<typeof deepLinkSchema>;

export function formatDeepLink({ target, ...parameters }: DeepLink): string {
  const entries = Object.entries(parameters).filter(([, value]) => value !== undefined);
  const query = entries.length > 0 ? `?${new URLSearchParams(entries)}` : '';
  return `${URL_PREFIX}${target}${query}`;
}

/** Any app can send a URL, so a link only navigates; null for one that is not understood. */
export function parseDeepLink(url: string): DeepLink | null {
  if (!url.startsWith(URL_PREFIX)) return null;
  const [target, query = ''] = url.slice(URL_PREFIX.length).split('?');
  const [, parameters] = attempt(() => Object.fromEntries(new URLSearchParams(query)));
  return deepLinkSchema.safeParse({ ...parameters, target }).data ?? null;
}

/** Where a notification or a "What's new" row for `change` leads. */
export function getChangeDeepLink({ profileId, recordId, summary }: Change): DeepLink {
  switch (summary.kind) {
    case 'grade':
    case 'event':
    case 'message':
      return { target: summary.kind, profileId, recordId };
    case 'lesson':
      return { target: 'timetable', profileId, date: summary.date };
    case 'absence':
      return { target: 'attendance', profileId };
    case 'note':
      return { target: 'comments', profileId };
  }
}
