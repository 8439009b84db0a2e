import { compact } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { SubjectTile, Tag, Text } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { formatGradeValue } from '../../components/grades/gradeLabels';
import { useIsNarrowScreen } from '../../components/lessons/useIsNarrowScreen';
import type { SubjectSummary } from '../../domain/grades/gradeSummary';
import { selectUnseenRecordIds } from '../../store/changes/changeSelectors';
import { useAppSelector } from '../../store/hooks';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { useFormatters } from '../../translations/useFormatters';
import { listSummaryCaptions } from './subjectCaptions';
import { SubjectChips } from './SubjectChips';

interface SubjectRowProps {
  summary: SubjectSummary;
  /** Set only where a press expands the row in place. */
  isExpanded?: boolean;
  onPress: (subject: string) => void;
}

export const SubjectRow = memo(function SubjectRow({
  summary,
  isExpanded,
  onPress,
}: SubjectRowProps) {
  const { t } = useTranslation();
  const { formatAverage, formatPercent } = useFormatters();
  const profileId = useProfileId();
  const isLargeText = useIsLargeText();
  const isStacked = useIsNarrowScreen() || isLargeText;
  const { subject, grades, rows, descriptiveGrades, average, points } = summary;
  const unseenGradeIds = useAppSelector((state) => {
    const unseenIds = selectUnseenRecordIds(state, profileId, 'grade');
    return grades.map(({ id }) => id).filter((id) => unseenIds.has(id));
  }, shallowEqual);

  const newLabel =
    unseenGradeIds.length > 0 && t('common.newCount', { count: unseenGradeIds.length });
  const latestDescription = descriptiveGrades.at(-1)?.value;
  const captions = compact([
    points && t('grades.captions.points', { percentage: formatPercent(points.percentage) }),
    ...listSummaryCaptions(summary, t),
  ]);
  const captionTexts = captions.map((caption) => (
    <Text key={caption} variant="detail">
      {caption}
    </Text>
  ));
  const values = rows.flatMap((row) => [...row.earlierAttempts, row.grade].map(formatGradeValue));
  const labels = compact([
    subject,
    average === null
      ? t('grades.row.noAverage')
      : t('grades.row.average', { average: formatAverage(average) }),
    ...captions,
    newLabel,
    values.length > 0 && t('grades.row.gradeValues', { values: values.join(', ') }),
    latestDescription,
  ]);

  return (
    <Pressable
      role="button"
      aria-label={labels.join(', ')}
      aria-expanded={isExpanded}
      onPress={() => onPress(subject)}
      className="gap-2 px-4 py-3 active:opacity-60"
    >
      <View className="flex-row items-center gap-3">
        <SubjectTile subject={subject} />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text variant="rowTitle" className="shrink">
            {subject}
          </Text>
          {newLabel && <Tag label={t('common.new')} tint="red" />}
        </View>
        <View className="items-end">
          <Text
            variant="section"
            isTabular
            className={average === null ? 'font-medium text-muted' : 'font-extrabold'}
          >
            {formatAverage(average)}
          </Text>
          {!isStacked && captionTexts}
        </View>
      </View>
      {isStacked && captions.length > 0 && <View>{captionTexts}</View>}
      {latestDescription ? (
        <Text variant="detail" numberOfLines={2}>
          {latestDescription}
        </Text>
      ) : null}
      {rows.length > 0 && (
        <View className="flex-row flex-wrap items-center gap-1">
          <SubjectChips rows={rows} unseenGradeIds={unseenGradeIds} />
        </View>
      )}
    </Pressable>
  );
});
