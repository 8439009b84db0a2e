import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, RichTextView, SectionHeader } from '../../components';
import { useOpenUrl } from '../../components/app/useOpenUrl';
import { escapeHtml, parseRichText } from '../../domain/richText';

/** Shows `notes` as plain text in which only URLs are active. */
export function EventDescription({ notes }: { notes: string }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const content = useMemo(() => parseRichText(escapeHtml(notes)), [notes]);
  return (
    <>
      <SectionHeader title={t('agenda.detail.description')} />
      <Card>
        <RichTextView content={content} onLinkPress={openUrl} />
      </Card>
    </>
  );
}
