import type { Grade } from '../../domain/model';
import { getGradeTint } from '../../theme/tints';
import { GradeChip } from '../badges/GradeChip';
import { IconTile, type TileSize } from '../badges/IconTile';
import { formatGradeValue, isChipValue } from './gradeLabels';

const SCALE_ICONS = {
  mark: 'workspace-premium',
  points: 'workspace-premium',
  descriptive: 'notes',
  behaviour: 'sentiment-satisfied-alt',
} as const;

/** A chip, or an icon for a value that the caller has to write out because `isChipValue` is false. */
export function GradeBadge({ grade, size }: { grade: Grade; size?: TileSize }) {
  if (isChipValue(grade)) {
    return (
      <GradeChip
        value={formatGradeValue(grade)}
        numeric={grade.numeric}
        size={size}
        isWide={grade.scale === 'points'}
      />
    );
  }
  const tint = grade.scale === 'mark' ? getGradeTint(grade.numeric) : 'indigo';
  return <IconTile icon={SCALE_ICONS[grade.scale]} tint={tint} size={size} />;
}
