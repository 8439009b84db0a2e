import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  selectAreClassSharesHidden,
  selectHiddenItemCount,
} from '../../store/agenda/sharingSelectors';
import { useAppSelector } from '../../store/hooks';
import { useProfile } from '../app/ProfileScope';
import { Divider } from '../lists/Divider';
import { SettingsRow } from '../lists/SettingsRow';
import { SwitchRow } from '../lists/SwitchRow';
import { DeleteSharedDataRow } from './DeleteSharedDataRow';
import { useEventFlagActions } from './useEventFlagActions';
import { useSharingProblem } from './useSharingProblem';

/** Three rows with dividers between them, to be placed inside a `RowGroup`. */
export function SharingSettingsRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: profileId, studentName } = useProfile();
  const { setClassSharesHidden } = useEventFlagActions();
  const problem = useSharingProblem();
  const areSharesHidden = useAppSelector((state) => selectAreClassSharesHidden(state, profileId));
  const hiddenItemCount = useAppSelector((state) => selectHiddenItemCount(state, profileId));
  const isConfigured = problem !== 'notConfigured';

  return (
    <>
      <SwitchRow
        icon="groups"
        tint="purple"
        title={t('agenda.settings.classShares')}
        detail={
          problem
            ? t(`agenda.sharingUnavailable.${problem}`)
            : t('agenda.settings.classSharesDetail', { name: studentName })
        }
        value={isConfigured && !areSharesHidden}
        isDisabled={!isConfigured}
        onChange={(isShown) => setClassSharesHidden(!isShown)}
      />
      <Divider />
      <SettingsRow
        icon="visibility-off"
        title={t('agenda.hidden.title')}
        value={hiddenItemCount > 0 ? String(hiddenItemCount) : undefined}
        onPress={() => navigation.navigate('HiddenEvents')}
      />
      <Divider />
      <DeleteSharedDataRow />
    </>
  );
}
