import type { ChangeKind } from '../../domain/model';
import type { IconName } from '../../theme/icons';
import type { TintName } from '../../theme/tints';

export const CHANGE_KIND_APPEARANCE: Record<ChangeKind, { icon: IconName; tint: TintName }> = {
  grade: { icon: 'workspace-premium', tint: 'green' },
  message: { icon: 'mail', tint: 'blue' },
  event: { icon: 'assignment', tint: 'purple' },
  note: { icon: 'comment', tint: 'teal' },
  lesson: { icon: 'swap-horiz', tint: 'amber' },
  absence: { icon: 'event-busy', tint: 'rose' },
};
