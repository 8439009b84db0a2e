import { useTranslation } from 'react-i18next';

import { IconButton, RowGroup, SettingsRow, SwitchRow, useAppToast } from '../../components';
import { toSchoolDateTime } from '../../domain/schoolTime';
import {
  getLinkErrorKind,
  type BrowserLink,
} from '../../services/notifications/computerLinkService';
import { useServices } from '../../services/ServicesContext';
import { useFormatters } from '../../translations/useFormatters';
import { useLinkRequest } from './useLinkRequest';

export function BrowserLinkCard({ link }: { link: BrowserLink }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { computerLinks } = useServices();
  const { showToast } = useAppToast();
  const unlinking = useLinkRequest(() => computerLinks.unlinkBrowser(link.id));
  const ownComputerUpdate = useLinkRequest((isOwn: boolean) =>
    computerLinks.setOwnComputer(link.id, isOwn),
  );
  const name = link.browserName ?? t('computer.unknownBrowser');
  const isOwnComputer = ownComputerUpdate.isPending
    ? ownComputerUpdate.variables
    : link.isOwnComputer;

  const showError = (error: unknown) => showToast(t(`computer.errors.${getLinkErrorKind(error)}`));

  function unlinkBrowser() {
    // The callbacks of `mutate` would not run, because success unmounts this card.
    unlinking.mutateAsync().then(() => showToast(t('computer.unlinked')), showError);
  }

  return (
    <RowGroup>
      <SettingsRow
        icon="computer"
        tint="sky"
        title={name}
        detail={t('computer.linkedAt', { date: formatDateTime(toSchoolDateTime(link.linkedAt)) })}
        trailingControl={
          <IconButton
            variant="plain"
            icon="link-off"
            label={t('computer.unlink', { name })}
            isLoading={unlinking.isPending}
            onPress={unlinkBrowser}
          />
        }
      />
      <SwitchRow
        title={t('computer.ownComputer')}
        detail={t(isOwnComputer ? 'computer.ownComputerOn' : 'computer.ownComputerOff')}
        value={isOwnComputer}
        isDisabled={ownComputerUpdate.isPending}
        onChange={(isOwn) => ownComputerUpdate.mutate(isOwn, { onError: showError })}
      />
    </RowGroup>
  );
}
