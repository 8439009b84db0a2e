import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Icon, RowGroup, SectionHeader, Text } from '../../components';
import { useLessonFormatters } from '../../components/lessons/useLessonFormatters';
import type { Lesson } from '../../domain/model';
import { getDetailChanges } from '../../domain/timetable/lessonChanges';

const SUMMARY_KEYS = {
  cancelled: 'timetable.detail.cancelled',
  substitute: 'timetable.detail.unspecifiedSubstitution',
  shifted: 'timetable.detail.unspecifiedMove',
} as const;

interface FieldChange {
  label: string;
  previous: string;
  current: string;
}

function ChangeRow({ label, previous, current }: FieldChange) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={t('timetable.detail.change', { label, previous, current })}
      className="gap-0.5 px-4 py-3"
    >
      <Text variant="detail">{label}</Text>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text className="shrink text-muted line-through">{previous}</Text>
        <View className="shrink flex-row items-center gap-2">
          <Icon name="arrow-forward" color="muted" size={18} />
          <Text variant="rowTitle" className="shrink font-bold">
            {current}
          </Text>
        </View>
      </View>
    </View>
  );
}

export function LessonChanges({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  const { formatPosition } = useLessonFormatters();
  const { state, movedFrom, movedTo } = lesson;
  if (state === 'normal') return null;

  const changes: FieldChange[] = getDetailChanges(lesson).map(({ field, previous, current }) => ({
    label: t(`timetable.detail.${field}`),
    previous,
    current: current ?? t('common.none'),
  }));
  if (movedFrom || movedTo) {
    changes.unshift({
      label: t('timetable.detail.position'),
      previous: formatPosition(movedFrom ?? lesson),
      current: formatPosition(movedTo ?? lesson),
    });
  }

  if (changes.length === 0) return <Banner variant="info" message={t(SUMMARY_KEYS[state])} />;
  return (
    <>
      <SectionHeader title={t('timetable.detail.changes')} />
      <RowGroup>
        {changes.map((change) => (
          <ChangeRow key={change.label} {...change} />
        ))}
      </RowGroup>
    </>
  );
}
