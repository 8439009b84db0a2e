import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Screen, ScreenList, SubjectTile } from '../../components';
import { BackHeader } from '../../components/app/BackHeader';
import { useProfileId } from '../../components/app/ProfileScope';
import { SyncBanner } from '../../components/app/SyncBanner';
import { useMarkSeenOnLeave } from '../../components/app/useMarkSeenOnLeave';
import { useRefresh } from '../../components/app/useRefresh';
import { GradeListEntry } from '../../components/grades/GradeListEntry';
import { createSubjectItems, type GradeListItem } from '../../components/grades/gradeListItems';
import { NoGradesPlaceholder } from '../../components/grades/NoGradesPlaceholder';
import { PeriodControl } from '../../components/grades/PeriodControl';
import type { RootScreenProps } from '../../routes/routeParams';
import { selectGradePeriod } from '../../store/grades/gradePreferenceSelectors';
import { selectSubjectSummary } from '../../store/grades/gradeSelectors';
import { useAppSelector } from '../../store/hooks';
import { SubjectOverview } from './SubjectOverview';

function renderItem({ item }: { item: GradeListItem }) {
  return <GradeListEntry item={item} />;
}

export function SubjectGradesScreen({ navigation, route }: RootScreenProps<'SubjectGrades'>) {
  const { subject } = route.params;
  const { t } = useTranslation();
  const profileId = useProfileId();
  const refreshProps = useRefresh();
  const summary = useAppSelector((state) =>
    selectSubjectSummary(state, profileId, subject, selectGradePeriod(state)),
  );
  const items = useMemo(() => (summary ? createSubjectItems(summary) : []), [summary]);
  const hasMarks = summary?.rows.some(({ grade }) => grade.scale === 'mark') ?? false;

  useMarkSeenOnLeave('grade', summary?.grades.map(({ id }) => id) ?? []);

  return (
    <Screen
      header={<BackHeader title={subject} action={<SubjectTile subject={subject} />} />}
      footer={
        hasMarks && (
          <Button
            icon="tune"
            label={t('grades.subject.simulate')}
            onPress={() => navigation.navigate('Simulator', { subject })}
          />
        )
      }
    >
      <ScreenList
        {...refreshProps}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        ListHeaderComponent={
          <View className="gap-3">
            <SyncBanner />
            <PeriodControl />
            {summary && <SubjectOverview summary={summary} />}
          </View>
        }
        ListEmptyComponent={NoGradesPlaceholder}
      />
    </Screen>
  );
}
