import { useTranslation } from 'react-i18next';

import { Button, EmptyState, RowGroup, ScrollScreen, useAppToast } from '../../components';
import { ExistingProfileScope } from '../../components/accounts/ExistingProfileScope';
import { PrivacyNote } from '../../components/accounts/PrivacyNote';
import { BackHeader } from '../../components/app/BackHeader';
import { useProfileId } from '../../components/app/ProfileScope';
import { SyncBanner } from '../../components/app/SyncBanner';
import { useRefresh } from '../../components/app/useRefresh';
import type { RootScreenProps } from '../../routes/routeParams';
import { formatConnectionReport } from '../../services/accounts/formatConnectionReport';
import { useServices } from '../../services/ServicesContext';
import { selectReportEntries } from '../../store/accounts/connectionReport';
import { useAppSelector } from '../../store/hooks';
import { ReportRow } from './ReportRow';

function ConnectionReport() {
  const { t } = useTranslation();
  const { showToast } = useAppToast();
  const { device, store } = useServices();
  const profileId = useProfileId();
  const { isRefreshing, onRefresh } = useRefresh();
  const entries = useAppSelector((state) => selectReportEntries(state, profileId));

  function copyReport() {
    const report = formatConnectionReport(store.getState(), profileId, device.environment.version);
    device.clipboard.copyText(report).then(
      () => showToast(t('accounts.report.copied')),
      () => showToast(t('accounts.report.copyFailed')),
    );
  }

  return (
    <ScrollScreen
      header={<BackHeader title={t('accounts.report.title')} />}
      footer={<Button icon="content-copy" label={t('accounts.report.copy')} onPress={copyReport} />}
      isRefreshing={isRefreshing}
      onRefresh={onRefresh}
    >
      <SyncBanner />
      <PrivacyNote text={t('accounts.report.privacy')} />
      {entries.length === 0 ? (
        <EmptyState
          icon="sync"
          title={t('accounts.report.emptyTitle')}
          message={t('accounts.report.emptyMessage')}
        />
      ) : (
        <RowGroup>
          {entries.map((entry) => (
            <ReportRow key={entry.resource} entry={entry} />
          ))}
        </RowGroup>
      )}
    </ScrollScreen>
  );
}

export function ConnectionReportScreen({ route }: RootScreenProps<'ConnectionReport'>) {
  return (
    <ExistingProfileScope profileId={route.params.profileId}>
      <ConnectionReport />
    </ExistingProfileScope>
  );
}
