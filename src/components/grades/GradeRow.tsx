import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Grade } from '../../domain/model';
import { joinParts } from '../../domain/text';
import { selectUnseenRecordIds } from '../../store/changes/changeSelectors';
import { useAppSelector } from '../../store/hooks';
import { useFormatters } from '../../translations/useFormatters';
import { useProfileId } from '../app/ProfileScope';
import { useToday } from '../app/useClock';
import { GradeChip } from '../badges/GradeChip';
import { Tag } from '../badges/Tag';
import { ListRow } from '../lists/ListRow';
import { Text } from '../text/Text';
import { GradeBadge } from './GradeBadge';
import {
  formatGradeValue,
  getGradeTitle,
  getSubjectName,
  hasWeight,
  isChipValue,
} from './gradeLabels';

const PREVIEW_LINE_COUNT = 2;

interface GradeRowProps {
  grade: Grade;
  /** For a list that mixes subjects. The row then omits the teacher and shortens a long text. */
  showSubject?: boolean;
  /** The attempts that `grade` retakes. */
  earlierAttempts?: readonly Grade[];
}

/** A grade with its "New" mark. It opens the grade's detail screen. */
export const GradeRow = memo(function GradeRow({
  grade,
  showSubject = false,
  earlierAttempts = [],
}: GradeRowProps) {
  const { t } = useTranslation();
  const { formatDecimal, formatRelativeDay } = useFormatters();
  const navigation = useNavigation();
  const profileId = useProfileId();
  const today = useToday();
  const isNew = useAppSelector((state) =>
    [grade, ...earlierAttempts].some(({ id }) =>
      selectUnseenRecordIds(state, profileId, 'grade').has(id),
    ),
  );

  const title = showSubject ? getSubjectName(grade, t) : getGradeTitle(grade, t);
  const value = formatGradeValue(grade);
  const details = compact([
    showSubject && getGradeTitle(grade, t),
    hasWeight(grade) && t('grades.row.weight', { weight: formatDecimal(grade.weight) }),
    formatRelativeDay(grade.date, today),
    !showSubject && grade.teacher,
  ]);
  const retakeLabels = earlierAttempts.map(
    (attempt) => `${t('grades.row.retakeOf')} ${formatGradeValue(attempt)}`,
  );
  const labels = [title, value, ...details, ...retakeLabels, isNew && t('common.new')];

  return (
    <ListRow
      aria-label={joinParts(labels, ', ')}
      title={title}
      leading={<GradeBadge grade={grade} />}
      titleTrailing={isNew && <Tag label={t('common.new')} tint="red" />}
      onPress={() => navigation.navigate('GradeDetail', { gradeId: grade.id })}
    >
      {!isChipValue(grade) && (
        <Text numberOfLines={showSubject ? PREVIEW_LINE_COUNT : undefined} className="py-0.5">
          {value}
        </Text>
      )}
      <Text variant="detail">{joinParts(details)}</Text>
      {earlierAttempts.length > 0 && (
        <View className="mt-1 flex-row flex-wrap items-center gap-1.5">
          <Text variant="detail">{t('grades.row.retakeOf')}</Text>
          {earlierAttempts.map((attempt) => (
            <GradeChip
              key={attempt.id}
              value={formatGradeValue(attempt)}
              numeric={attempt.numeric}
              size="small"
            />
          ))}
        </View>
      )}
    </ListRow>
  );
});
