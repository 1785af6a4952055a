import type { ReactElement, ReactNode } from 'react';

import { DateTile } from './date-tile';
import type { EventContent } from '../../domain/event-draft';
import { getStartDate } from '../../domain/event-timing';
import { formatEventCaption, formatEventTitle } from '../../i18n/format-event';
import { formatRecurrence } from '../../i18n/format-recurrence';
import { Text } from '../components/text';
import { WrappingRow } from '../components/wrapping-row';
import { useFormatContext } from '../state/queries';

interface EventSummaryProps {
  event: EventContent;
  trailing?: ReactNode;
  /** Additional lines below the caption. */
  children?: ReactNode;
}

/** A date tile, the title and a caption. The caller adds the surface, padding and press handling. */
export function EventSummary({ event, trailing, children }: EventSummaryProps): ReactElement {
  const formatContext = useFormatContext();
  const startDate = getStartDate(event, formatContext.timeZone);
  return (
    <WrappingRow leading={<DateTile date={startDate} />} trailing={trailing}>
      <Text variant="bodyStrong" numberOfLines={3}>
        {formatEventTitle(event.title)}
      </Text>
      <Text variant="caption" color="secondaryText">
        {formatEventCaption(event, formatContext)}
      </Text>
      {event.recurrence && (
        <Text variant="caption" color="secondaryText">
          {formatRecurrence(event.recurrence, formatContext)}
        </Text>
      )}
      {children}
    </WrappingRow>
  );
}
