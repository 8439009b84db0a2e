import type { TFunction } from 'i18next';

import type { Grade } from '../../domain/model';
import { parseDecimal } from '../../domain/numberInput';
import type { Period } from '../../domain/period';

/** A longer value, such as `bardzo dobry`, would leave a row no room beside its chip. */
const MAX_CHIP_VALUE_LENGTH = 8;

/** The value as written. A bare number of points gains its maximum, to tell it from a mark. */
export function formatGradeValue({ value, points }: Grade): string {
  return points?.maximum && parseDecimal(value) !== null ? `${value}/${points.maximum}` : value;
}

export function isChipValue(grade: Grade): boolean {
  return grade.scale !== 'descriptive' && formatGradeValue(grade).length <= MAX_CHIP_VALUE_LENGTH;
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
