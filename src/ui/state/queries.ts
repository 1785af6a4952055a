import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from './services-context';
import type { EventDraft } from '../../domain/event-draft';
import type { Settings } from '../../domain/settings';
import { type FormatContext, getFormatContext } from '../../i18n/format-context';
import type { DeviceCalendar } from '../../ports/calendar';
import type { ScanDetail } from '../../services/scans/scan-service';
import type { CalendarAccess } from '../../services/sync/sync-service';

export function useScanDetailQuery(scanId: string): UseQueryResult<ScanDetail | null> {
  const { scans } = useServices();
  return useQuery({ queryKey: ['scanDetail', scanId], queryFn: () => scans.getScanDetail(scanId) });
}

export function useDraftQuery(draftId: string): UseQueryResult<EventDraft | null> {
  const { drafts } = useServices();
  return useQuery({ queryKey: ['draft', draftId], queryFn: () => drafts.getDraft(draftId) });
}

export function useSettingsQuery(): UseQueryResult<Settings> {
  const { settings } = useServices();
  return useQuery({ queryKey: ['settings'], queryFn: () => settings.getSettings() });
}

export function useCalendarAccessQuery(): UseQueryResult<CalendarAccess> {
  const { sync } = useServices();
  return useQuery({ queryKey: ['calendarAccess'], queryFn: () => sync.getCalendarAccess() });
}

/** Returns the calendar that receives a draft with `calendarId`, or `undefined` while that is unknown. */
export function useDestinationCalendar(calendarId: string | null): DeviceCalendar | undefined {
  const access = useCalendarAccessQuery().data;
  return access?.calendars.find(({ id }) => id === (calendarId ?? access.defaultCalendarId));
}

/** Returns the device's locale, zone and date. The reference is stable until a refresh finds a changed value. */
export function useFormatContext(): FormatContext {
  const { device } = useServices();
  const readContext = (): FormatContext => getFormatContext(device);
  return useQuery({ queryKey: ['formatContext'], queryFn: readContext, initialData: readContext, staleTime: Infinity })
    .data;
}

/** Returns a function that invalidates every query and resolves when the active ones have refetched. */
export function useRefreshQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(() => queryClient.invalidateQueries(), [queryClient]);
}
