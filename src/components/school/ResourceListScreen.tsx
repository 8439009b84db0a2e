import type { FlashListProps } from '@shopify/flash-list';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import type { Resource } from '../../domain/model';
import { BackHeader } from '../app/BackHeader';
import { useProfile } from '../app/ProfileScope';
import { ResourceNotice } from '../app/ResourceNotice';
import { ResourcePlaceholder } from '../app/ResourcePlaceholder';
import { SyncBanner } from '../app/SyncBanner';
import { useRefresh } from '../app/useRefresh';
import { Screen } from '../layout/Screen';
import { ScreenList } from '../layout/ScreenList';
import { ScrollScreen } from '../layout/ScrollScreen';

interface ResourceListScreenProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'ItemSeparatorComponent'
> {
  resource: Resource;
  title: string;
  headerAction?: ReactNode;
  data: readonly Item[];
  /** Goes above the rows, or above the placeholder when there are none. */
  summary?: ReactNode;
  emptyState: ReactNode;
}

function StudentHeader(props: ComponentProps<typeof BackHeader>) {
  return <BackHeader subtitle={useProfile().studentName} {...props} />;
}

/** A stack screen that lists one journal resource, with its banners, placeholders and refresh. */
export function ResourceListScreen<Item>({
  resource,
  title,
  headerAction,
  summary,
  emptyState,
  ...listProps
}: ResourceListScreenProps<Item>) {
  const refreshProps = useRefresh();
  const header = (
    <>
      <StudentHeader title={title} action={headerAction} />
      <SyncBanner className="mx-4 mb-3" />
    </>
  );

  if (listProps.data.length === 0) {
    return (
      <ScrollScreen header={header} {...refreshProps}>
        {summary}
        <ResourcePlaceholder resource={resource} emptyState={emptyState} />
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <ScreenList
        {...listProps}
        {...refreshProps}
        ListHeaderComponent={
          <View>
            <ResourceNotice resource={resource} className="mb-3" />
            {summary}
          </View>
        }
      />
    </Screen>
  );
}
