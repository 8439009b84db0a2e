import { useTranslation } from 'react-i18next';

import { ListRow, Tag, Text } from '../../components';
import { useToday } from '../../components/app/useClock';
import type { ReportEntry } from '../../store/accounts/connectionReport';
import { useFormatters } from '../../translations/useFormatters';

const OUTCOME_APPEARANCES = {
  loaded: { tint: 'green', icon: 'check' },
  partial: { tint: 'amber', icon: 'warning' },
  unavailable: { tint: 'gray', icon: 'block' },
  failed: { tint: 'red', icon: 'error' },
} as const;

export function ReportRow({ entry }: { entry: ReportEntry }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const today = useToday();
  const failureLines = entry.failures.map(({ kind, statusCode }) => {
    const cause = t(`sync.failures.${kind}`);
    return statusCode === null
      ? cause
      : `${cause} ${t('accounts.report.statusCode', { statusCode })}`;
  });

  return (
    <ListRow
      title={t(`accounts.report.resources.${entry.resource}`)}
      detail={formatTimestamp(entry.attemptedAt, today)}
      titleTrailing={
        <Tag
          label={t(`accounts.report.outcomes.${entry.outcome}`)}
          {...OUTCOME_APPEARANCES[entry.outcome]}
        />
      }
    >
      {[...failureLines, ...entry.fieldPaths].map((line) => (
        <Text key={line} variant="detail" className="mt-0.5 text-text">
          {line}
        </Text>
      ))}
    </ListRow>
  );
}
