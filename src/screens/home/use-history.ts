import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { SCAN_PAGE_SIZE, type ScanPage, type ScanPageRequest, type ScanSummary } from '../../domain/scan-summary';
import { useServices } from '../../ui/state/services-context';

export type ScanFilter = Omit<ScanPageRequest, 'cursor'>;

interface History {
  historyQuery: UseQueryResult<ScanSummary[]>;
  setLastVisibleIndex: (rowIndex: number) => void;
}

const PRELOADED_ROW_COUNT = 10;
const REFRESHED_PAGE_COUNT = 3;

function flattenPages(pages: ScanPage[]): ScanSummary[] {
  return pages.flatMap((page) => page.scans);
}

/**
 * A fetch reads only the pages around the viewport, so its cost is independent of the scroll position. It keeps the
 * pages above them and drops those below; both are read again as the viewport approaches.
 * Each filter has its own query key, so a slow result never replaces that of a later filter.
 */
export function useHistory({ query, isUnsavedOnly }: ScanFilter): History {
  const { scans } = useServices();
  const requiredPageCountRef = useRef(1);
  useEffect(() => {
    requiredPageCountRef.current = 1;
  }, [query, isUnsavedOnly]);

  async function readPages(cachedPages: ScanPage[] = []): Promise<ScanPage[]> {
    const pageCount = Math.min(requiredPageCountRef.current, cachedPages.length + 1);
    const pages = cachedPages.slice(0, Math.max(0, pageCount - REFRESHED_PAGE_COUNT));
    while (pages.length < pageCount && pages.at(-1)?.nextCursor !== null) {
      pages.push(await scans.listScans({ query, isUnsavedOnly, cursor: pages.at(-1)?.nextCursor ?? null }));
    }
    return pages;
  }

  const historyQuery = useQuery({
    queryKey: ['scans', query, isUnsavedOnly],
    queryFn: ({ client, queryKey }) => readPages(client.getQueryData(queryKey)),
    select: flattenPages,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });

  function setLastVisibleIndex(rowIndex: number): void {
    const pageCount = Math.ceil((rowIndex + PRELOADED_ROW_COUNT) / SCAN_PAGE_SIZE);
    if (pageCount === requiredPageCountRef.current || historyQuery.isPlaceholderData) return;
    requiredPageCountRef.current = pageCount;
    void historyQuery.refetch();
  }

  return { historyQuery, setLastVisibleIndex };
}
