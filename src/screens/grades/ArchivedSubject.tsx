import { useState } from 'react';
import { View } from 'react-native';

import { createSubjectItems } from '../../components/grades/gradeListItems';
import { GradeRow } from '../../components/grades/GradeRow';
import type { SubjectSummary } from '../../domain/grades/gradeSummary';
import { SubjectRow } from './SubjectRow';

/** A subject of an earlier school year has nothing to simulate, so its grades open in place. */
export function ArchivedSubject({ summary }: { summary: SubjectSummary }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <SubjectRow
        summary={summary}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View className="mx-2 mb-2 rounded-field border border-divider">
          {createSubjectItems(summary).map(
            (item) => item.type === 'grade' && <GradeRow key={item.key} {...item.row} />,
          )}
        </View>
      )}
    </>
  );
}
