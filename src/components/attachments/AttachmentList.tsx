import type { Attachment } from '../../domain/model';
import { RowGroup } from '../lists/RowGroup';
import { AttachmentRow } from './AttachmentRow';

/** A card of files that download and open on a tap. Renders nothing without attachments. */
export function AttachmentList({ attachments }: { attachments: readonly Attachment[] }) {
  if (attachments.length === 0) return null;
  return (
    <RowGroup>
      {attachments.map((attachment) => (
        <AttachmentRow key={attachment.id} attachment={attachment} />
      ))}
    </RowGroup>
  );
}
