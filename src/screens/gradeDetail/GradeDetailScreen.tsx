import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, EmptyState, ScrollScreen, Text } from '../../components';
import { BackHeader } from '../../components/app/BackHeader';
import { useProfile } from '../../components/app/ProfileScope';
import { useMarkSeenOnLeave } from '../../components/app/useMarkSeenOnLeave';
import { GradeBadge } from '../../components/grades/GradeBadge';
import {
  formatGradeValue,
  getGradeTitle,
  getSubjectName,
  isChipValue,
} from '../../components/grades/gradeLabels';
import type { Grade } from '../../domain/model';
import type { RootScreenProps } from '../../routes/routeParams';
import { selectGrade } from '../../store/grades/gradeSelectors';
import { useAppSelector } from '../../store/hooks';
import { GradeEffect } from './GradeEffect';
import { GradeFacts } from './GradeFacts';
import { RelatedGrades } from './RelatedGrades';

function GradeHeading({ grade }: { grade: Grade }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <View accessible className="flex-row items-center gap-4">
        <GradeBadge grade={grade} size="large" />
        <View className="flex-1">
          <Text variant="headline">{getSubjectName(grade, t)}</Text>
          <Text className="text-muted">{getGradeTitle(grade, t)}</Text>
        </View>
      </View>
      {!isChipValue(grade) && (
        <Text selectable variant={grade.scale === 'descriptive' ? 'body' : 'section'}>
          {formatGradeValue(grade)}
        </Text>
      )}
    </Card>
  );
}

function GradeContent({ grade }: { grade: Grade }) {
  useMarkSeenOnLeave('grade', [grade.id]);
  return (
    <>
      <GradeHeading grade={grade} />
      <GradeEffect grade={grade} />
      <GradeFacts grade={grade} />
      <RelatedGrades grade={grade} />
    </>
  );
}

export function GradeDetailScreen({ navigation, route }: RootScreenProps<'GradeDetail'>) {
  const { gradeId } = route.params;
  const { t } = useTranslation();
  const { id: profileId, studentName } = useProfile();
  const grade = useAppSelector((state) => selectGrade(state, profileId, gradeId));

  // A notification can open this screen for any profile, so the header names the student.
  // Another attempt opens in the same route; `key` then marks the previous one as seen.
  return (
    <ScrollScreen
      key={gradeId}
      header={<BackHeader title={t('grades.detail.title')} subtitle={studentName} />}
    >
      {grade ? (
        <GradeContent grade={grade} />
      ) : (
        <EmptyState
          variant="noResults"
          title={t('grades.detail.missingTitle')}
          message={t('grades.detail.missingMessage')}
          action={{
            label: t('grades.detail.openGrades'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Grades' }),
          }}
        />
      )}
    </ScrollScreen>
  );
}
