import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';

import { ScanRow } from './scan-row';
import { type ScanFilter, useHistory } from './use-history';
import type { ScanSummary } from '../../domain/scan-summary';
import { getString } from '../../i18n/get-string';
import { QueryFallback } from '../../ui/components/query-fallback';
import { StatusMessage } from '../../ui/components/status-message';
import { RADIUS, SPACING } from '../../ui/theme';

const ESTIMATED_ROW_HEIGHT = 81;
const EMPTY_STATE_ICONS = { history: 'calendar-plus', search: 'magnify', unsaved: 'calendar-check-outline' } as const;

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

export function ScanList({ query, isUnsavedOnly }: ScanFilter): ReactElement | null {
  const listRef = useRef<LegendListRef>(null);
  const { historyQuery, setLastVisibleIndex } = useHistory({ query, isUnsavedOnly });
  useEffect(() => {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, isUnsavedOnly]);

  if (historyQuery.isError || historyQuery.data === undefined) return <QueryFallback query={historyQuery} />;
  const lastScanId = historyQuery.data.at(-1)?.id;
  if (lastScanId === undefined) {
    // An empty placeholder is the result of the previous filter, and does not mean that the history is empty.
    return historyQuery.isPlaceholderData && query === '' ? null : (
      <EmptyState query={query} isUnsavedOnly={isUnsavedOnly} />
    );
  }
  return (
    <View style={styles.surface}>
      <LegendList
        ref={listRef}
        data={historyQuery.data}
        extraData={lastScanId}
        keyExtractor={getScanKey}
        renderItem={({ item }) => <ScanRow scan={item} isLast={item.id === lastScanId} />}
        recycleItems
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        onViewableItemsChanged={({ viewableItems, end }) => viewableItems.length > 0 && setLastVisibleIndex(end)}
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
