import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradeChip, Icon, Text } from '../../components';
import { formatGradeValue } from '../../components/grades/gradeLabels';
import type { GradeRow } from '../../domain/grades/gradeRows';

const MAX_CHIP_COUNT = 20;

interface SubjectChipsProps {
  rows: readonly GradeRow[];
  unseenGradeIds: readonly string[];
}

/** The latest grades, oldest first, for a wrapping row. An arrow joins a retake to its attempt. */
export function SubjectChips({ rows, unseenGradeIds }: SubjectChipsProps) {
  const { t } = useTranslation();
  const hiddenCount = rows.length - MAX_CHIP_COUNT;
  return (
    <>
      {hiddenCount > 0 && (
        <Text variant="detail">{t('grades.row.earlierCount', { total: hiddenCount })}</Text>
      )}
      {rows.slice(-MAX_CHIP_COUNT).map(({ grade, earlierAttempts }) => (
        <View key={grade.id} className="flex-row items-center">
          {[...earlierAttempts, grade].map((attempt, index) => (
            <Fragment key={attempt.id}>
              {index > 0 && <Icon name="arrow-right-alt" color="muted" size={16} />}
              <GradeChip
                size="small"
                value={formatGradeValue(attempt)}
                numeric={attempt.numeric}
                isNew={unseenGradeIds.includes(attempt.id)}
              />
            </Fragment>
          ))}
        </View>
      ))}
    </>
  );
}
