import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, SectionHeader } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { ResourceNotice } from '../../components/app/ResourceNotice';
import { useResourceStatus } from '../../components/app/useResourceStatus';
import { GradeRow } from '../../components/grades/GradeRow';
import { selectRecentGrades } from '../../store/grades/gradeSelectors';
import { useAppSelector } from '../../store/hooks';
import { SectionPlaceholder } from './SectionPlaceholder';

export const RecentGradesSection = memo(function RecentGradesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profileId = useProfileId();
  const grades = useAppSelector((state) => selectRecentGrades(state, profileId));
  const status = useResourceStatus('grades');

  return (
    <>
      <SectionHeader
        title={t('home.grades.title')}
        action={{
          label: t('common.actions.all'),
          'aria-label': t('home.grades.open'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Grades' }),
        }}
      />
      {grades.length > 0 && <ResourceNotice resource="grades" />}
      {grades.length > 0 ? (
        <RowGroup>
          {grades.map((grade) => (
            <GradeRow key={grade.id} grade={grade} showSubject />
          ))}
        </RowGroup>
      ) : (
        <SectionPlaceholder
          status={status}
          emptyIcon="workspace-premium"
          emptyTitle={t('home.grades.empty')}
        />
      )}
    </>
  );
});
