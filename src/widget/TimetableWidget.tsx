import { clamp } from 'es-toolkit';
import { FlexWidget, ListWidget, TextWidget } from 'react-native-android-widget';

import { COLORS, type ColorScheme } from '../theme/colors';
import type { DayContent, MessageContent, WidgetContent } from './widgetContent';
import { LESSON_ROW_HEIGHT, WidgetLessonRow } from './WidgetLessonRow';
import { createLinkProps, isNarrowWidget, type WidgetEnvironment } from './widgetProps';

/** The padding and the header, in dp. */
const FRAME_HEIGHT = 50;

interface WidgetProps<Content> {
  content: Content;
  environment: WidgetEnvironment;
}

function getFrameStyle(scheme: ColorScheme) {
  return {
    width: 'match_parent',
    height: 'match_parent',
    padding: 12,
    borderRadius: 24,
    backgroundColor: COLORS[scheme].surface,
  } as const;
}

function MessageWidget({ content, environment }: WidgetProps<MessageContent>) {
  const { t } = environment.localizer;
  const colors = COLORS[environment.scheme];
  const title = t(`notifications.widget.${content.state}.title`);
  const message = t(`notifications.widget.${content.state}.message`);
  return (
    <FlexWidget
      {...createLinkProps(content.link, `${title}. ${message}`)}
      style={{
        ...getFrameStyle(environment.scheme),
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <TextWidget
        text={title}
        style={{ color: colors.text, fontSize: 16, fontWeight: '700', textAlign: 'center' }}
      />
      <TextWidget
        text={message}
        style={{ color: colors.muted, fontSize: 13, textAlign: 'center', marginTop: 4 }}
      />
    </FlexWidget>
  );
}

function DayWidget({ content, environment }: WidgetProps<DayContent>) {
  const { title, subtitle, lessons, finishedCount, link } = content;
  const colors = COLORS[environment.scheme];
  const isNarrow = isNarrowWidget(environment);
  // The list opens at its top, so finished lessons make room for those that would not fit.
  const rowCapacity = Math.floor((environment.size.height - FRAME_HEIGHT) / LESSON_ROW_HEIGHT);
  const hiddenCount = clamp(lessons.length - Math.max(rowCapacity, 1), 0, finishedCount);

  return (
    <FlexWidget
      {...createLinkProps(link, `${title}, ${subtitle}`)}
      style={getFrameStyle(environment.scheme)}
    >
      <FlexWidget
        style={{
          width: 'match_parent',
          flexDirection: 'row',
          alignItems: 'center',
          paddingHorizontal: 2,
          paddingBottom: 3,
        }}
      >
        <TextWidget
          text={title}
          maxLines={1}
          style={{ color: colors.text, fontSize: isNarrow ? 14 : 17, fontWeight: '700' }}
        />
        <FlexWidget style={{ width: 0, flex: 1, alignItems: 'flex-end', marginLeft: 6 }}>
          <TextWidget
            text={subtitle}
            maxLines={1}
            truncate="END"
            style={{ color: colors.muted, fontSize: isNarrow ? 11 : 13 }}
          />
        </FlexWidget>
      </FlexWidget>
      <ListWidget>
        {lessons.slice(hiddenCount).map((lesson) => (
          <WidgetLessonRow key={lesson.id} lesson={lesson} link={link} environment={environment} />
        ))}
      </ListWidget>
    </FlexWidget>
  );
}

export function TimetableWidget({ content, environment }: WidgetProps<WidgetContent>) {
  return content.state === 'day' ? (
    <DayWidget content={content} environment={environment} />
  ) : (
    <MessageWidget content={content} environment={environment} />
  );
}
