import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ProgressBar, SubjectTile, Text } from '../../components';
import { getAttendanceLevel } from '../../components/attendance/attendanceAppearance';
import { describeMargin } from '../../components/attendance/attendanceLabels';
import type { SubjectAttendance } from '../../domain/attendance/attendanceSummary';
import type { Period } from '../../domain/period';
import { joinParts } from '../../domain/text';
import { useFormatters } from '../../translations/useFormatters';

const LEVEL_COLORS = { normal: 'success', low: 'warning', critical: 'accent' } as const;

interface SubjectAttendanceRowProps {
  summary: SubjectAttendance;
  period: Period;
}

export function SubjectAttendanceRow({ summary, period }: SubjectAttendanceRowProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const navigation = useNavigation();
  const { subject, percentage, margin } = summary;
  const title = subject ?? t('school.attendance.noSubject');
  const level = getAttendanceLevel(percentage);
  const marginText = margin && level !== 'normal' ? describeMargin(margin, t) : null;

  return (
    <Pressable
      role="button"
      aria-label={joinParts([title, formatPercent(percentage), marginText], ', ')}
      disabled={subject === null}
      onPress={() =>
        subject !== null && navigation.navigate('SubjectAttendance', { subject, period })
      }
      className="flex-row items-center gap-3 px-4 py-3 active:opacity-60"
    >
      <SubjectTile subject={title} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row gap-3">
          <Text variant="rowTitle" className="flex-1">
            {title}
          </Text>
          <Text variant="rowTitle" isTabular className="font-bold">
            {formatPercent(percentage)}
          </Text>
        </View>
        <View aria-hidden>
          <ProgressBar
            label={title}
            progress={(percentage ?? 0) / 100}
            color={LEVEL_COLORS[level]}
          />
        </View>
        {marginText !== null && (
          <Text variant="detail" className={level === 'low' ? 'text-warning' : 'text-accent'}>
            {marginText}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
