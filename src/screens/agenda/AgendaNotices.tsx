import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { ResourceNotice } from '../../components/app/ResourceNotice';
import { useSharingProblem } from '../../components/events/useSharingProblem';
import { useAgendaResource } from './useAgendaResource';

/** Says what the list may be missing. An empty list explains the journal's state by itself. */
export function AgendaNotices({ hasItems }: { hasItems: boolean }) {
  const { t } = useTranslation();
  const { resource, status, unavailableResources } = useAgendaResource();
  const isSignInRefused = useSharingProblem() === 'signInRefused';
  const isAnyResourceAvailable = status.state !== 'unavailable';

  return (
    <>
      {hasItems && isAnyResourceAvailable && (
        <ResourceNotice resource={resource} className="mt-3" />
      )}
      {(hasItems || isAnyResourceAvailable) && unavailableResources.length > 0 && (
        <Banner
          variant="info"
          message={unavailableResources.map((name) => t(`agenda.unavailable.${name}`)).join(' ')}
          className="mt-3"
        />
      )}
      {isSignInRefused && (
        <Banner
          variant="warning"
          message={t('agenda.sharingUnavailable.signInRefused')}
          className="mt-3"
        />
      )}
    </>
  );
}
