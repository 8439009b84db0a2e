import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '../layout/SectionHeader';
import { RowGroupItem } from '../lists/RowGroupItem';
import type { GradeListItem } from './gradeListItems';
import { GradeRow } from './GradeRow';

export const GradeListEntry = memo(function GradeListEntry({ item }: { item: GradeListItem }) {
  const { t } = useTranslation();
  if (item.type === 'heading') return <SectionHeader title={t(item.titleKey)} isInList />;
  return (
    <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
      <GradeRow {...item.row} />
    </RowGroupItem>
  );
});
