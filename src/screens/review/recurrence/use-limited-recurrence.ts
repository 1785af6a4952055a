import { useMemo } from 'react';

import type { EventSchedule, Recurrence } from '../../../domain/recurrence';
import { useServices } from '../../../ui/state/services-context';

/** Returns the rule that the calendar will hold, which a card must describe. It is `recurrence` itself if unchanged. */
export function useLimitedRecurrence({ allDay, start, end, timeZone, recurrence }: EventSchedule): Recurrence | null {
  const { sync } = useServices();
  return useMemo(
    () => sync.limitRecurrence({ allDay, start, end, timeZone, recurrence }),
    [sync, allDay, start, end, timeZone, recurrence],
  );
}
