import type { TFunction } from 'i18next';

import type { Grade } from '../../domain/model';
import type { Period } from '../../domain/period';

/** A longer value, such as `bardzo dobry`, would leave a row no room beside its chip. */
const MAX_CHIP_VALUE_LENGTH = 7;

export function isChipValue({ scale, value }: Grade): boolean {
  return scale !== 'descriptive' && value.length <= MAX_CHIP_VALUE_LENGTH;
}

/** The category of an ordinary grade; the kind of a proposed or final one. */
export function getGradeTitle({ kind, category, term }: Grade, t: TFunction): string {
  return kind === 'normal' && category ? category : t(`grades.kinds.${kind}`, { term });
}

export function getSubjectName({ scale, subject }: Grade, t: TFunction): string {
  return scale === 'behaviour' ? t('grades.behaviour') : subject;
}

export function getPeriodName(period: Period, t: TFunction): string {
  return period === 'year' ? t('grades.period.wholeYear') : t('common.term', { term: period });
}

export function hasWeight({ kind, scale }: Grade): boolean {
  return kind === 'normal' && scale === 'mark';
}
