import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateTile } from './date-tile';
import type { EventContent } from '../../domain/event-draft';
import { convertToLocalTiming } from '../../domain/event-timing';
import { formatEventCaption, formatEventTitle } from '../../i18n/format-event';
import { formatRecurrence } from '../../i18n/format-recurrence';
import { Text } from '../components/text';
import { useFormatContext } from '../state/queries';
import { SPACING } from '../theme';

interface EventSummaryProps {
  event: EventContent;
  /** Wraps below the text when the row is too narrow. */
  trailing?: ReactNode;
  /** Additional lines below the caption. */
  children?: ReactNode;
}

/** A date tile, the title and a caption. The caller adds the surface, padding and press handling. */
export function EventSummary({ event, trailing, children }: EventSummaryProps): ReactElement {
  const formatContext = useFormatContext();
  return (
    <View style={styles.summary}>
      <DateTile date={convertToLocalTiming(event, formatContext.timeZone).start} />
      <View style={styles.content}>
        <View style={styles.labels}>
          <Text variant="bodyStrong">{formatEventTitle(event.title)}</Text>
          <Text variant="caption" color="secondaryText">
            {formatEventCaption(event, formatContext)}
          </Text>
          {event.recurrence && (
            <Text variant="caption" color="secondaryText">
              {formatRecurrence(event.recurrence, formatContext)}
            </Text>
          )}
          {children}
        </View>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.extraSmall },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
