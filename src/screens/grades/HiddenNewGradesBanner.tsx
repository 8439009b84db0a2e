import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { gradePeriodSelected } from '../../store/grades/gradePreferencesSlice';
import { selectHasHiddenNewGrades } from '../../store/grades/gradeSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** The tab's badge also counts the new grades that the remembered term does not list. */
export function HiddenNewGradesBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profileId = useProfileId();
  if (!useAppSelector((state) => selectHasHiddenNewGrades(state, profileId))) return null;

  const action = {
    label: t('grades.empty.showYear'),
    onPress: () => dispatch(gradePeriodSelected('year')),
  };
  return <Banner variant="info" message={t('grades.period.hiddenNew')} action={action} />;
}
