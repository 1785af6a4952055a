import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_DRAFTS_PER_SCAN } from '../../domain/limits';
import { formatScanDate } from '../../i18n/format-date';
import { joinCaptionParts } from '../../i18n/format-event';
import { getString } from '../../i18n/get-string';
import type { ScanDetail } from '../../services/scans/scan-service';
import { Button } from '../../ui/components/button';
import { SectionHeading } from '../../ui/components/section-heading';
import { CalendarAccessBanner } from '../../ui/events/calendar-access-banner';
import { SourcePreview } from '../../ui/scans/source-preview';
import { useShowSnackbar } from '../../ui/snackbar';
import { useFormatContext } from '../../ui/state/queries';
import { useServices } from '../../ui/state/services-context';
import { useServiceMutation } from '../../ui/state/use-service-mutation';
import { SPACING } from '../../ui/theme';
import type { ScreenProps } from '../routes';

export interface ScanSectionProps extends ScanDetail, Pick<ScreenProps<'ScanDetail'>, 'navigation'> {
  /** The scan has saved events, and calendar permission is denied. */
  isCalendarBlocked: boolean;
}

/** The part of Scan Detail above the events. */
export function ScanOverview({ navigation, scan, drafts, isCalendarBlocked }: ScanSectionProps): ReactElement {
  const services = useServices();
  const showSnackbar = useShowSnackbar();
  const formatContext = useFormatContext();
  const scanId = scan.id;
  const creation = useServiceMutation(() => services.drafts.createBlankDraft(scanId));

  function addEvent(): void {
    if (drafts.length >= MAX_DRAFTS_PER_SCAN) {
      showSnackbar({ message: getString('scanDetail.eventLimit', { count: MAX_DRAFTS_PER_SCAN }) });
      return;
    }
    // This callback runs after the refresh, so Review finds the new draft in the cached scan.
    creation.mutate(undefined, {
      onSuccess: ({ id }) => navigation.navigate('Review', { scanId, draftId: id, isBlank: true }),
    });
  }

  return (
    <View style={styles.overview}>
      {isCalendarBlocked && <CalendarAccessBanner />}
      <SectionHeading
        title={joinCaptionParts([
          getString(`scan.source.${scan.source}`),
          formatScanDate(scan.createdAt, formatContext),
        ])}
      />
      <SourcePreview scan={scan} onOpenImage={() => navigation.navigate('ImageViewer', { scanId })} />
      {scan.status !== 'processing' && (
        <SectionHeading
          title={drafts.length > 0 ? getString('event.count', { count: drafts.length }) : getString('scan.empty')}
          trailing={
            <Button
              variant="text"
              icon="plus"
              label={getString('scanDetail.addEvent')}
              isDisabled={creation.isPending}
              onPress={addEvent}
            />
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.medium, paddingBottom: SPACING.small },
});
