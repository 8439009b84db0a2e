import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollScreen } from '../components';

interface FailureScreenProps {
  /** `startup`: the stored data could not be read. `crash`: a screen threw while rendering. */
  cause: 'startup' | 'crash';
  onRetry: () => void;
}

export function FailureScreen({ cause, onRetry }: FailureScreenProps) {
  const { t } = useTranslation();
  const label = cause === 'crash' ? t('sync.crash.action') : t('common.actions.retry');
  return (
    <ScrollScreen>
      <EmptyState
        variant="failed"
        title={t(`sync.${cause}.title`)}
        message={t(`sync.${cause}.message`)}
        action={{ label, onPress: onRetry }}
      />
    </ScrollScreen>
  );
}
