import type { PropsWithChildren } from 'react';

import { SectionHeader } from '../layout/SectionHeader';
import { RowGroup } from '../lists/RowGroup';

export function TitledGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>{children}</RowGroup>
    </>
  );
}
