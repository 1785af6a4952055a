import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useIsFocused } from '@react-navigation/native';
import { type InfiniteData, keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';

import { ScanRow } from './scan-row';
import type { ScanPage, ScanPageRequest, ScanSummary } from '../../domain/scan-summary';
import { getString } from '../../i18n/get-string';
import { QueryFallback } from '../../ui/components/query-fallback';
import { StatusMessage } from '../../ui/components/status-message';
import { useServices } from '../../ui/state/services-context';
import { RADIUS, SPACING } from '../../ui/theme';

type ScanFilter = Omit<ScanPageRequest, 'cursor'>;

const ESTIMATED_ROW_HEIGHT = 81;
const EMPTY_STATE_ICONS = { history: 'calendar-plus', search: 'magnify', unsaved: 'calendar-check-outline' } as const;

function flattenPages({ pages }: InfiniteData<ScanPage>): ScanSummary[] {
  return pages.flatMap((page) => page.scans);
}

function getScanKey(scan: ScanSummary): string {
  return scan.id;
}

function renderScrollView(scrollViewProps: ScrollViewProps): ReactElement<ScrollViewProps> {
  return (
    <ScrollView
      {...scrollViewProps}
      testID="scan-list"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

function EmptyState({ query, isUnsavedOnly }: ScanFilter): ReactElement {
  const filterKind = isUnsavedOnly ? 'unsaved' : 'history';
  const kind = query === '' ? filterKind : 'search';
  return (
    <StatusMessage
      icon={EMPTY_STATE_ICONS[kind]}
      title={getString(`home.empty.${kind}.title`)}
      message={getString(`home.empty.${kind}.message`)}
    />
  );
}

/** Each filter has its own query key, so a slow result never replaces that of a later filter. */
export function ScanList({ query, isUnsavedOnly }: ScanFilter): ReactElement | null {
  const { scans } = useServices();
  const listRef = useRef<LegendListRef>(null);
  const history = useInfiniteQuery({
    queryKey: ['scans', query, isUnsavedOnly],
    queryFn: ({ pageParam }) => scans.listScans({ query, isUnsavedOnly, cursor: pageParam }),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
  useEffect(() => {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, isUnsavedOnly]);

  /** A query runs one fetch at a time, so a refresh in progress completes first. */
  async function loadNextPage(): Promise<void> {
    if (!history.hasNextPage) return;
    if (history.isRefetching) await history.refetch({ cancelRefetch: false });
    await history.fetchNextPage({ cancelRefetch: false });
  }

  if (history.isError || history.data === undefined) return <QueryFallback query={history} />;
  const lastScanId = history.data.at(-1)?.id;
  if (lastScanId === undefined) {
    // An empty placeholder is the result of the previous filter, and does not mean that the history is empty.
    return history.isPlaceholderData && query === '' ? null : (
      <EmptyState query={query} isUnsavedOnly={isUnsavedOnly} />
    );
  }
  return (
    <View style={styles.surface}>
      <LegendList
        ref={listRef}
        data={history.data}
        extraData={lastScanId}
        keyExtractor={getScanKey}
        renderItem={({ item }) => <ScanRow scan={item} isLast={item.id === lastScanId} />}
        recycleItems
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        onEndReached={() => void loadNextPage()}
        onEndReachedThreshold={1}
        renderScrollComponent={renderScrollView}
        style={styles.list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, marginHorizontal: SPACING.large, borderRadius: RADIUS.surface, overflow: 'hidden' },
  list: { flex: 1 },
});
