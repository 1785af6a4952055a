import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScanSectionProps } from './scan-overview';
import { isInCalendar } from '../../domain/event-draft';
import { getString } from '../../i18n/get-string';
import { ExpandableText } from '../../ui/components/expandable-text';
import { Row } from '../../ui/components/row';
import { RowGroup } from '../../ui/components/row-group';
import { SectionHeading } from '../../ui/components/section-heading';
import { DeleteRow } from '../../ui/events/delete-row';
import { useServices } from '../../ui/state/services-context';
import { useShareEvents } from '../../ui/state/use-share-events';
import { SPACING } from '../../ui/theme';

/** The part of Scan Detail below the events. */
export function ScanActions({ navigation, scan, drafts, isCalendarBlocked }: ScanSectionProps): ReactElement {
  const { sync } = useServices();
  const shareEvents = useShareEvents(drafts);
  const entryCount = drafts.filter(isInCalendar).length;
  return (
    <View style={styles.actions}>
      {scan.source === 'photo' && scan.status !== 'processing' && (
        <>
          <SectionHeading title={getString('scanDetail.recognizedText')} />
          <ExpandableText text={scan.rawText.trim() || getString('scanDetail.noText')} />
        </>
      )}
      <RowGroup>
        {drafts.length > 0 && (
          <Row
            icon="share-variant-outline"
            title={getString('scanDetail.share', { count: drafts.length })}
            onPress={shareEvents}
          />
        )}
        <DeleteRow
          keyPrefix="scanDetail"
          confirmationMessage={getString('scanDetail.deleteMessage', { count: entryCount })}
          isDisabled={isCalendarBlocked}
          deleteItem={() => sync.deleteScan(scan.id)}
          onDeleted={() => navigation.popToTop()}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.medium, paddingVertical: SPACING.small },
});
