import type { IconName } from '../../theme/icons';
import type { TintName } from '../../theme/tints';

interface FileAppearance {
  icon: IconName;
  tint: TintName;
}

const APPEARANCE_RULES: [namePattern: RegExp, appearance: FileAppearance][] = [
  [/\.pdf$/i, { icon: 'picture-as-pdf', tint: 'red' }],
  [/\.(docx?|odt|rtf|txt)$/i, { icon: 'description', tint: 'blue' }],
  [/\.(xlsx?|ods|csv)$/i, { icon: 'table-chart', tint: 'green' }],
  [/\.(pptx?|ppsx?|odp)$/i, { icon: 'slideshow', tint: 'orange' }],
  [/\.(jpe?g|png|gif|webp|heic)$/i, { icon: 'image', tint: 'purple' }],
  [/\.(mp3|m4a|wav|mp4|mov)$/i, { icon: 'play-circle', tint: 'teal' }],
];

const DEFAULT_APPEARANCE: FileAppearance = { icon: 'attach-file', tint: 'gray' };

export function getFileAppearance(fileName: string): FileAppearance {
  return APPEARANCE_RULES.find(([pattern]) => pattern.test(fileName))?.[1] ?? DEFAULT_APPEARANCE;
}
