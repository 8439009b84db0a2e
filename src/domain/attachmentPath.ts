import { hashParts } from './hash';
import type { Attachment } from './model';
import { collapseWhitespace, sliceText } from './text';

/** At 3 bytes per code unit, this and an extension fit the 255 bytes that file systems allow. */
const MAX_BASE_NAME_LENGTH = 80;
const FALLBACK_BASE_NAME = 'file';
const HASH_LENGTH = 24;

/** Separators, characters that file systems or URIs reserve, and control characters. */
const RESERVED_CHARACTER_PATTERN = /[/\\:*?"<>|%#^`[\]{}\u0000-\u001F\u007F-\u009F]/g;
/** Direction overrides can disguise an extension, and a lone surrogate cannot be encoded. */
const INVISIBLE_CHARACTER_PATTERN = /[\u200B-\u200F\u202A-\u202E\u2066-\u2069\uD800-\uDFFF]/gu;
const EXTENSION_PATTERN = /\.[a-z0-9]{1,10}$/i;

function trimDots(text: string): string {
  return text.replace(/^[. ]+|[. ]+$/g, '');
}

/** Returns one path segment that keeps the extension and the Polish letters of `name`. */
export function createSafeFileName(name: string): string {
  const cleanName = collapseWhitespace(name.replace(INVISIBLE_CHARACTER_PATTERN, ''))
    .replace(RESERVED_CHARACTER_PATTERN, '_')
    .replace(/\.{2,}/g, '.');
  const extension = EXTENSION_PATTERN.exec(cleanName)?.[0] ?? '';
  const baseName = cleanName.slice(0, cleanName.length - extension.length);
  return (trimDots(sliceText(baseName, MAX_BASE_NAME_LENGTH)) || FALLBACK_BASE_NAME) + extension;
}

export const ATTACHMENT_ROOT_DIRECTORY = 'attachments';

function createDirectoryName(id: string): string {
  return hashParts(id).slice(0, HASH_LENGTH);
}

export function getProfileDirectory(profileId: string): string {
  return `${ATTACHMENT_ROOT_DIRECTORY}/${createDirectoryName(profileId)}`;
}

/** Each attachment has its own directory, so equal names do not collide and need no suffix. */
export function getAttachmentPath(
  profileId: string,
  attachment: Pick<Attachment, 'id' | 'name'>,
): string {
  return [
    getProfileDirectory(profileId),
    createDirectoryName(attachment.id),
    createSafeFileName(attachment.name),
  ].join('/');
}
