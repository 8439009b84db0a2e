import { useTranslation } from 'react-i18next';

import { useProfileId } from '../../components/app/ProfileScope';
import { DEFAULT_GRADE_MODIFIERS } from '../../domain/gradeValue';
import {
  selectGradePreferences,
  selectSchoolModifiers,
} from '../../store/grades/gradePreferenceSelectors';
import { selectHasOnlyZeroWeights } from '../../store/grades/gradeSelectors';
import { useAppSelector } from '../../store/hooks';
import { useFormatters } from '../../translations/useFormatters';

interface AverageChoice {
  name: 'usesSchoolModifiers' | 'isUnweighted';
  /** Undefined until the user answers the offer. */
  value: boolean | undefined;
  offer: string;
  acceptLabel: string;
  title: string;
  detail: string;
}

/** The averaging options that apply to the profile's school. */
export function useAverageChoices(): AverageChoice[] {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const profileId = useProfileId();
  const preferences = useAppSelector((state) => selectGradePreferences(state, profileId));
  const modifiers = useAppSelector((state) => selectSchoolModifiers(state, profileId));
  const hasOnlyZeroWeights = useAppSelector((state) => selectHasOnlyZeroWeights(state, profileId));

  const choices: AverageChoice[] = [];
  if (hasOnlyZeroWeights || preferences.isUnweighted) {
    choices.push({
      name: 'isUnweighted',
      value: preferences.isUnweighted,
      offer: t('grades.options.unweightedOffer'),
      acceptLabel: t('grades.options.unweightedAccept'),
      title: t('grades.options.unweightedTitle'),
      detail: t('grades.options.unweightedDetail'),
    });
  }
  if (modifiers) {
    const values = {
      plus: formatDecimal(modifiers.plus),
      minus: formatDecimal(modifiers.minus),
      defaultPlus: formatDecimal(DEFAULT_GRADE_MODIFIERS.plus),
      defaultMinus: formatDecimal(DEFAULT_GRADE_MODIFIERS.minus),
    };
    choices.push({
      name: 'usesSchoolModifiers',
      value: preferences.usesSchoolModifiers,
      offer: t('grades.options.modifiersOffer', values),
      acceptLabel: t('grades.options.modifiersAccept'),
      title: t('grades.options.modifiersTitle'),
      detail: t('grades.options.modifiersDetail', values),
    });
  }
  return choices;
}
