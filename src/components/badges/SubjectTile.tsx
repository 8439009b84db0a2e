import { getSubjectAppearance } from '../../theme/subjects';
import { IconTile, type TileSize } from './IconTile';

export function SubjectTile({ subject, size }: { subject: string; size?: TileSize }) {
  const { icon, tint } = getSubjectAppearance(subject);
  return <IconTile icon={icon} tint={tint} size={size} />;
}
