import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowGroupItem, Screen, ScreenList, Sheet, Text } from '../../components';
import { BackHeader } from '../../components/app/BackHeader';
import licences from './licences.json';

type LicenceEntry = (typeof licences.entries)[number];

/** `npm run licences` generates `licences.json`. */
export function LicencesScreen() {
  const { t } = useTranslation();
  const [openEntry, setOpenEntry] = useState<LicenceEntry | null>(null);
  const { entries, texts } = licences;

  return (
    <Screen header={<BackHeader title={t('settings.licences.title')} />}>
      <ScreenList
        data={entries}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={
          <Text variant="detail" className="px-1 pb-3">
            {t('settings.licences.message')}
          </Text>
        }
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === entries.length - 1}>
            <ListRow
              title={item.name}
              detail={item.licence}
              hasChevron
              onPress={() => setOpenEntry(item)}
            />
          </RowGroupItem>
        )}
      />
      {openEntry && (
        <Sheet
          isVisible
          onClose={() => setOpenEntry(null)}
          title={openEntry.name}
          message={openEntry.copyright}
        >
          <Text variant="detail" selectable className="px-1 font-regular text-text">
            {texts[openEntry.textIndex]}
          </Text>
          <Button
            variant="secondary"
            label={t('common.actions.close')}
            onPress={() => setOpenEntry(null)}
          />
        </Sheet>
      )}
    </Screen>
  );
}
