import type { ReactElement } from 'react';

import { useLimitedRecurrence } from './use-limited-recurrence';
import { getStartDate } from '../../../domain/event-timing';
import type { EventSchedule } from '../../../domain/recurrence';
import { listOccurrences } from '../../../domain/recurrence-occurrences';
import { formatDate } from '../../../i18n/format-date';
import { joinCaptionParts } from '../../../i18n/format-event';
import { formatRecurrence } from '../../../i18n/format-recurrence';
import { Row } from '../../../ui/components/row';
import { Surface } from '../../../ui/components/surface';
import { useFormatContext } from '../../../ui/state/queries';
import { useAnnouncement } from '../../../ui/use-announcement';

const MAX_LISTED_DATES = 4;

/** The rule in words, with its first dates. */
export function RuleSummary({ schedule }: { schedule: EventSchedule }): ReactElement {
  const context = useFormatContext();
  const recurrence = useLimitedRecurrence(schedule);
  const description = formatRecurrence(recurrence, context);
  const dates = listOccurrences({ ...schedule, recurrence }, MAX_LISTED_DATES + 1).map((timing, index) =>
    index < MAX_LISTED_DATES ? formatDate(getStartDate(timing, context.timeZone), context, 'short') : '…',
  );
  useAnnouncement(description);
  return (
    <Surface>
      <Row icon="repeat" title={description} subtitle={joinCaptionParts(dates)} />
    </Surface>
  );
}
