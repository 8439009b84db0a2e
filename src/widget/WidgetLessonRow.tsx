import { FlexWidget, TextWidget } from 'react-native-android-widget';

import type { DeepLink } from '../domain/deepLink';
import type { Lesson } from '../domain/model';
import { joinParts } from '../domain/text';
import { isLessonHeld } from '../domain/timetable/schoolDay';
import { COLORS } from '../theme/colors';
import { getSubjectAppearance } from '../theme/subjects';
import { LESSON_STATE_TINTS, TINTS } from '../theme/tints';
import { createLinkProps, isNarrowWidget, type WidgetEnvironment } from './widgetProps';

/** In dp, for an unchanged lesson at the default font size. */
export const LESSON_ROW_HEIGHT = 32;

const MAX_ROOM_LENGTH = 6;

interface WidgetLessonRowProps {
  lesson: Lesson;
  link: DeepLink;
  environment: WidgetEnvironment;
}

export function WidgetLessonRow({ lesson, link, environment }: WidgetLessonRowProps) {
  const { t, formatTime } = environment.localizer;
  const tints = TINTS[environment.scheme];
  const { tint, shortName } = getSubjectAppearance(lesson.subject);
  const { foreground, background } = tints[isLessonHeld(lesson) ? tint : 'gray'];
  const { state } = lesson;
  const stateLabel = state === 'normal' ? null : t(`common.lessonStates.${state}`);
  const stateColor = tints[LESSON_STATE_TINTS[state]].foreground;
  const room = isLessonHeld(lesson) ? lesson.room : null;
  // A room with a name, such as the gym, would leave no space for the subject.
  const isRoomInline = room !== null && room.length <= MAX_ROOM_LENGTH;
  const note = joinParts([stateLabel, lesson.groupName, isRoomInline ? null : room]);
  const time = formatTime(lesson.startTime);
  const label = joinParts([time, lesson.subject, stateLabel, lesson.groupName, room], ', ');
  const textStyle = { color: foreground, fontSize: 14, fontWeight: '700' } as const;

  // A list item is drawn without its margins, so the gap between rows is padding.
  return (
    <FlexWidget
      {...createLinkProps(link, label)}
      style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center', paddingTop: 3 }}
    >
      <TextWidget
        // Figure spaces align the times at any font size.
        text={time.padStart('00:00'.length, '\u2007')}
        maxLines={1}
        style={{ color: COLORS[environment.scheme].muted, fontSize: 13, marginRight: 8 }}
      />
      <FlexWidget
        style={{
          width: 0,
          flex: 1,
          flexDirection: 'row',
          alignItems: 'center',
          paddingHorizontal: 10,
          paddingVertical: 5,
          borderRadius: 10,
          backgroundColor: background,
          ...(stateLabel && { borderWidth: 1.5, borderColor: stateColor }),
        }}
      >
        <FlexWidget style={{ width: 0, flex: 1 }}>
          <TextWidget
            text={isNarrowWidget(environment) ? shortName : lesson.subject}
            maxLines={1}
            truncate="END"
            style={textStyle}
          />
          {note !== '' && (
            <TextWidget
              text={note}
              maxLines={1}
              truncate="END"
              style={{ color: stateLabel ? stateColor : foreground, fontSize: 12 }}
            />
          )}
        </FlexWidget>
        {isRoomInline && <TextWidget text={room} style={{ ...textStyle, marginLeft: 6 }} />}
      </FlexWidget>
    </FlexWidget>
  );
}
