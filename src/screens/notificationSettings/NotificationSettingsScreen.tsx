import { useTranslation } from 'react-i18next';

import { RowGroup, ScrollScreen, SwitchRow, Text } from '../../components';
import { BackHeader } from '../../components/app/BackHeader';
import { CHANGE_KIND_APPEARANCE } from '../../components/notifications/changeKindAppearance';
import { NotificationPermissionBanner } from '../../components/notifications/NotificationPermissionBanner';
import { useSaveSettings } from '../../components/settings/useSaveSettings';
import { CHANGE_KINDS } from '../../domain/model';
import { useAppSelector } from '../../store/hooks';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const saveSettings = useSaveSettings();
  const notifyTypes = useAppSelector((state) => state.settings.notifyTypes);

  return (
    <ScrollScreen header={<BackHeader title={t('notifications.settings.title')} />}>
      <NotificationPermissionBanner />
      <RowGroup>
        {CHANGE_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            {...CHANGE_KIND_APPEARANCE[kind]}
            title={t(`notifications.settings.kinds.${kind}.title`)}
            detail={t(`notifications.settings.kinds.${kind}.detail`)}
            value={notifyTypes[kind]}
            onChange={(isOn) => saveSettings({ notifyTypes: { ...notifyTypes, [kind]: isOn } })}
          />
        ))}
      </RowGroup>
      <Text variant="detail" className="px-1">
        {t('notifications.settings.footnote')}
      </Text>
    </ScrollScreen>
  );
}
