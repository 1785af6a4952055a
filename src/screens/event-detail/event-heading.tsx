import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EventDraft } from '../../domain/event-draft';
import { getStartDate } from '../../domain/event-timing';
import { formatRelativeDay } from '../../i18n/format-date';
import {
  formatDateRange,
  formatEventTitle,
  formatStatedTime,
  formatTimeRange,
  joinCaptionParts,
} from '../../i18n/format-event';
import { getString } from '../../i18n/get-string';
import { Text } from '../../ui/components/text';
import { useFormatContext } from '../../ui/state/queries';
import { SPACING } from '../../ui/theme';

export function EventHeading({ draft }: { draft: EventDraft }): ReactElement {
  const context = useFormatContext();
  const startDate = getStartDate(draft, context.timeZone);
  const statedTime = formatStatedTime(draft, context);
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading" selectable style={styles.title}>
        {formatEventTitle(draft.title)}
      </Text>
      <Text>{formatDateRange(draft, context)}</Text>
      <Text color="secondaryText">
        {joinCaptionParts([
          formatTimeRange(draft, context),
          draft.recurrence ? null : formatRelativeDay(startDate, context),
        ])}
      </Text>
      {statedTime !== null && <Text color="secondaryText">{getString('event.statedTime', { time: statedTime })}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { padding: SPACING.extraSmall },
  title: { marginBottom: SPACING.extraSmall },
});
