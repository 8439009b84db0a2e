import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useAverageOptions } from '../../components/grades/useAverageOptions';
import type { WeightedGrade } from '../../domain/averages';
import { findRequiredGrade, MAX_TOP_GRADE_COUNT } from '../../domain/grades/requiredGrade';
import { useFormatters } from '../../translations/useFormatters';

interface RequiredGradeBannerProps {
  grades: readonly WeightedGrade[];
  targetAverage: number;
  weight: number;
}

export function RequiredGradeBanner({ grades, targetAverage, weight }: RequiredGradeBannerProps) {
  const { t } = useTranslation();
  const { formatAverage } = useFormatters();
  const { modifiers } = useAverageOptions();
  if (weight === 0) return <Banner variant="info" message={t('grades.target.zeroWeight')} />;

  const result = findRequiredGrade(grades, targetAverage, weight, modifiers);
  const target = formatAverage(targetAverage);
  switch (result.status) {
    case 'alreadyReached': {
      const message = result.grade
        ? t('grades.target.keptBy', { target, grade: result.grade.symbol })
        : t('grades.target.alreadyReached', { target });
      return <Banner variant="success" message={message} />;
    }
    case 'singleGrade': {
      const message = t('grades.target.singleGrade', { target, grade: result.grade.symbol });
      return <Banner variant="success" icon="flag" message={message} />;
    }
    case 'topGrades': {
      const message = t('grades.target.topGrades', { target, count: result.gradeCount });
      return <Banner variant="info" icon="flag" message={message} />;
    }
    case 'unreachable': {
      const message = t('grades.target.unreachable', { target, limit: MAX_TOP_GRADE_COUNT });
      return <Banner variant="warning" message={message} />;
    }
  }
}
