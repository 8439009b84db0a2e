import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';

import { findLatestGrade, type SubjectSummary } from '../../domain/grades/gradeSummary';
import type { Grade } from '../../domain/model';

function formatValue({ scale, value }: Grade, t: TFunction): string {
  return scale === 'descriptive' ? t('grades.captions.descriptive') : value;
}

/** The proposed and final grade. Until the year has either, its view names the latest term grade. */
export function listSummaryCaptions(
  { grades, proposed, final }: SubjectSummary,
  t: TFunction,
): string[] {
  if (proposed || final) {
    return compact([
      proposed && t('grades.captions.proposed', { value: formatValue(proposed, t) }),
      final && t('grades.captions.final', { value: formatValue(final, t) }),
    ]);
  }
  const termGrade =
    findLatestGrade(grades, 'semester') ?? findLatestGrade(grades, 'semesterProposed');
  if (!termGrade) return [];
  const key = termGrade.kind === 'semester' ? 'term' : 'termProposed';
  return [t(`grades.captions.${key}`, { term: termGrade.term, value: formatValue(termGrade, t) })];
}
