import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EventRow } from './event-row';
import { ScanActions } from './scan-actions';
import { ScanOverview } from './scan-overview';
import { getString } from '../../i18n/get-string';
import type { ScanDetail } from '../../services/scans/scan-service';
import { Button } from '../../ui/components/button';
import { Header } from '../../ui/components/header';
import { QueryFallbackScreen } from '../../ui/components/query-fallback';
import { Screen } from '../../ui/components/screen';
import { DeletedScanScreen } from '../../ui/scans/deleted-scan-screen';
import { useCalendarAccessQuery, useScanDetailQuery } from '../../ui/state/queries';
import { SPACING } from '../../ui/theme';
import type { ScreenProps } from '../routes';

const ESTIMATED_ROW_HEIGHT = 84;

function NextStepButton({
  navigation,
  scan,
  drafts,
}: Pick<ScreenProps<'ScanDetail'>, 'navigation'> & ScanDetail): ReactElement {
  const scanId = scan.id;
  const unsavedCount = drafts.filter(({ status }) => status === 'draft').length;
  if (scan.status === 'processing') {
    return (
      <Button label={getString('scanDetail.resume')} onPress={() => navigation.replace('Processing', { scanId })} />
    );
  }
  if (unsavedCount > 0) {
    return (
      <Button
        label={getString('scanDetail.review', { count: unsavedCount })}
        onPress={() => navigation.navigate('Review', { scanId })}
      />
    );
  }
  return <Button variant="tonal" label={getString('common.done')} onPress={() => navigation.goBack()} />;
}

export function ScanDetailScreen({ navigation, route }: ScreenProps<'ScanDetail'>): ReactElement {
  const detailQuery = useScanDetailQuery(route.params.scanId);
  const { data: calendarAccess } = useCalendarAccessQuery();
  const detail = detailQuery.data;
  const title = getString('scanDetail.title');
  if (detail === undefined) return <QueryFallbackScreen title={title} query={detailQuery} />;
  if (detail === null) return <DeletedScanScreen />;
  const isCalendarBlocked =
    calendarAccess?.permission === 'denied' && detail.drafts.some(({ status }) => status === 'saved');
  const sectionProps = { ...detail, navigation, isCalendarBlocked };
  return (
    <Screen header={<Header title={title} />} footer={<NextStepButton navigation={navigation} {...detail} />}>
      <LegendList
        // The list keeps the height of its last row after that row is deleted.
        key={detail.drafts.length === 0 ? 'empty' : 'populated'}
        data={detail.drafts}
        keyExtractor={(draft) => draft.id}
        renderItem={({ item }) => (
          <EventRow draft={item} onPress={() => navigation.navigate('EventDetail', { draftId: item.id })} />
        )}
        recycleItems
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        ListHeaderComponent={<ScanOverview {...sectionProps} />}
        ListFooterComponent={<ScanActions {...sectionProps} />}
        contentContainerStyle={styles.content}
        style={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingLeft: SPACING.large, paddingRight: SPACING.large },
});
