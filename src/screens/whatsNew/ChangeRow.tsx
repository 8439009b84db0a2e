import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, RowGroupItem, Tag, Text } from '../../components';
import { useOpenDeepLink } from '../../components/app/useOpenDeepLink';
import { CHANGE_KIND_APPEARANCE } from '../../components/notifications/changeKindAppearance';
import { getChangeDeepLink } from '../../domain/deepLink';
import type { Change, ChangeSummary } from '../../domain/model';
import { joinParts } from '../../domain/text';
import { describeChange, formatFirstNames } from '../../services/notifications/describeChange';
import { selectProfile, selectProfiles } from '../../store/accounts/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import { EVENT_TYPE_ICONS, LESSON_STATE_ICONS } from '../../theme/icons';
import { EVENT_TYPE_TINTS, LESSON_STATE_TINTS } from '../../theme/tints';
import { getLocalizer } from '../../translations/localizer';
import { useLanguage } from '../../translations/useLanguage';

export interface ChangeRowProps {
  change: Change;
  isFirst: boolean;
  isLast: boolean;
}

function getAppearance(summary: ChangeSummary) {
  if (summary.kind === 'event') {
    return { icon: EVENT_TYPE_ICONS[summary.type], tint: EVENT_TYPE_TINTS[summary.type] };
  }
  if (summary.kind === 'lesson') {
    const state = summary.movedTo ? 'shifted' : summary.state;
    return { icon: LESSON_STATE_ICONS[state], tint: LESSON_STATE_TINTS[state] };
  }
  return CHANGE_KIND_APPEARANCE[summary.kind];
}

export const ChangeRow = memo(function ChangeRow({ change, isFirst, isLast }: ChangeRowProps) {
  const { t } = useTranslation();
  const openDeepLink = useOpenDeepLink();
  const { event, headline, detail } = describeChange(change, getLocalizer(useLanguage()));
  const name = useAppSelector((state) => {
    const profile = selectProfile(state, change.profileId);
    return profile && selectProfiles(state).length > 1 ? formatFirstNames([profile]) : null;
  });
  const newLabel = change.isSeen ? null : t('common.new');

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        aria-label={joinParts([name, event, headline, detail, newLabel], ', ')}
        leading={<IconTile {...getAppearance(change.summary)} />}
        title={headline}
        titleLineCount={2}
        detail={joinParts([name, event])}
        trailing={newLabel && <Tag label={newLabel} tint="red" />}
        onPress={() => void openDeepLink(getChangeDeepLink(change))}
      >
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </ListRow>
    </RowGroupItem>
  );
});
