import type { Profile } from '../model';
import { collapseWhitespace, truncateText } from '../text';

const MAX_AUTHOR_NAME_LENGTH = 40;

/**
 * Returns `Zofia K.`, or `Anna K. (rodzic)` for a parent with `parentLabel` set to `rodzic`. A
 * parent whose own name is unknown is marked under the student's name.
 */
export function createAuthorName(
  profile: Pick<Profile, 'role' | 'studentName' | 'accountHolderName'>,
  parentLabel: string,
): string {
  const isParent = profile.role === 'parent';
  const fullName = (isParent && profile.accountHolderName?.trim()) || profile.studentName;
  const [firstName = '', ...otherNames] = collapseWhitespace(fullName).split(' ');
  const [initial] = otherNames.at(-1) ?? '';
  const suffix =
    (initial ? ` ${initial.toUpperCase()}.` : '') + (isParent ? ` (${parentLabel})` : '');
  return truncateText(firstName, MAX_AUTHOR_NAME_LENGTH - suffix.length) + suffix;
}
