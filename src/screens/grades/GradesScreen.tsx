import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import { RowGroupItem, Screen, ScreenList } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { useMarkSeenOnLeave } from '../../components/app/useMarkSeenOnLeave';
import { useRefresh } from '../../components/app/useRefresh';
import { GradeListEntry } from '../../components/grades/GradeListEntry';
import { createBehaviourItems, type GradeListItem } from '../../components/grades/gradeListItems';
import { NoGradesPlaceholder } from '../../components/grades/NoGradesPlaceholder';
import { PeriodControl } from '../../components/grades/PeriodControl';
import type { GradeSummary, SubjectSummary } from '../../domain/grades/gradeSummary';
import { selectGradePeriod } from '../../store/grades/gradePreferenceSelectors';
import { selectCurrentStartYear, selectGradeSummary } from '../../store/grades/gradeSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsResourceAvailable } from '../../store/journal/journalSelectors';
import { ArchivedSubject } from './ArchivedSubject';
import { AverageSettings } from './AverageSettings';
import { GradesOverview } from './GradesOverview';
import { HiddenNewGradesBanner } from './HiddenNewGradesBanner';
import { SchoolYearControl } from './SchoolYearControl';
import { SubjectRow } from './SubjectRow';

type ListItem =
  | GradeListItem
  | { type: 'subject'; key: string; summary: SubjectSummary; isFirst: boolean; isLast: boolean };

function createListItems({ subjects, behaviour }: GradeSummary): ListItem[] {
  return [
    ...subjects.map((summary, index): ListItem => ({
      type: 'subject',
      key: `subject ${summary.subject}`,
      summary,
      isFirst: index === 0,
      isLast: index === subjects.length - 1,
    })),
    ...createBehaviourItems(behaviour.grades),
  ];
}

export function GradesScreen() {
  const navigation = useNavigation();
  const profileId = useProfileId();
  const refreshProps = useRefresh();
  const [selectedStartYear, setSelectedStartYear] = useState<number | null>(null);
  const currentStartYear = useAppSelector((state) => selectCurrentStartYear(state, profileId));
  const startYear = selectedStartYear ?? currentStartYear;
  const isArchived = startYear !== currentStartYear;
  const isAvailable = useAppSelector((state) =>
    selectIsResourceAvailable(state, profileId, 'grades'),
  );
  const summary = useAppSelector((state) =>
    selectGradeSummary(state, profileId, selectGradePeriod(state), startYear),
  );
  const items = useMemo(() => createListItems(summary), [summary]);

  // A subject's grades stay new until the user opens that subject.
  useMarkSeenOnLeave(
    'grade',
    summary.behaviour.grades.map(({ id }) => id),
  );

  const openSubject = useCallback(
    (subject: string) => navigation.navigate('SubjectGrades', { subject }),
    [navigation],
  );

  const renderItem = useCallback(
    ({ item }: { item: ListItem }) => {
      if (item.type !== 'subject') return <GradeListEntry item={item} />;
      return (
        <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
          {isArchived ? (
            <ArchivedSubject key={item.key} summary={item.summary} />
          ) : (
            <SubjectRow summary={item.summary} onPress={openSubject} />
          )}
        </RowGroupItem>
      );
    },
    [isArchived, openSubject],
  );

  return (
    <Screen edges={[]}>
      <ScreenList
        {...refreshProps}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <SchoolYearControl startYear={startYear} onChange={setSelectedStartYear} />
            {(isAvailable || !summary.isEmpty) && <PeriodControl />}
            {!isArchived && !summary.isEmpty && <HiddenNewGradesBanner />}
            {!summary.isEmpty && (
              <GradesOverview summary={summary} startYear={startYear} isArchived={isArchived} />
            )}
          </View>
        }
        ListEmptyComponent={NoGradesPlaceholder}
        ListFooterComponent={
          summary.subjects.some(({ rows }) => rows.length > 0) ? AverageSettings : null
        }
      />
    </Screen>
  );
}
