import { useResourceStatus } from '../../components/app/useResourceStatus';
import type { ResourceStatus } from '../../domain/sync/resourceStatus';

const AGENDA_RESOURCES = ['tests', 'homework'] as const;

function getStatusSeverity(status: ResourceStatus): number {
  if (status.state === 'unavailable') return 0;
  if (status.state !== 'loaded') return 4;
  if (status.failureKind !== null) return 3;
  return status.hasUnreadableRecords ? 2 : 1;
}

/** The agenda shows two resources, and reports the state of the available one with the higher severity. */
export function useAgendaResource() {
  const statuses = { tests: useResourceStatus('tests'), homework: useResourceStatus('homework') };
  const resource =
    getStatusSeverity(statuses.homework) > getStatusSeverity(statuses.tests) ? 'homework' : 'tests';
  const unavailableResources = AGENDA_RESOURCES.filter(
    (name) => statuses[name].state === 'unavailable',
  );
  return { resource, status: statuses[resource], unavailableResources } as const;
}
