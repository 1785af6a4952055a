import type { ReactElement } from 'react';

import { isInCalendar, type EventDraft } from '../../domain/event-draft';
import { getString } from '../../i18n/get-string';
import { Icon } from '../../ui/components/icon';
import { Row } from '../../ui/components/row';
import { RowGroup } from '../../ui/components/row-group';
import { DeleteRow } from '../../ui/events/delete-row';
import { ScanThumbnail } from '../../ui/scans/scan-thumbnail';
import { useScanDetailQuery } from '../../ui/state/queries';
import { useServices } from '../../ui/state/services-context';
import { useShareEvents } from '../../ui/state/use-share-events';
import type { ScreenProps } from '../routes';

interface EventActionsProps extends Pick<ScreenProps<'EventDetail'>, 'navigation'> {
  draft: EventDraft;
  isCalendarBlocked: boolean;
}

function getDeletionScope(draft: EventDraft): 'unsaved' | 'single' | 'series' {
  if (!isInCalendar(draft)) return 'unsaved';
  return draft.recurrence === null ? 'single' : 'series';
}

export function EventActions({ navigation, draft, isCalendarBlocked }: EventActionsProps): ReactElement {
  const { sync } = useServices();
  const scan = useScanDetailQuery(draft.scanId).data?.scan;
  const shareEvent = useShareEvents([draft]);
  return (
    <>
      <RowGroup>
        {scan && (
          <Row
            leading={<ScanThumbnail scan={scan} />}
            title={getString('eventDetail.viewScan')}
            trailing={<Icon name="chevron-right" />}
            onPress={() => navigation.navigate('ScanDetail', { scanId: scan.id }, { pop: true })}
          />
        )}
        <Row icon="share-variant-outline" title={getString('eventDetail.share')} onPress={shareEvent} />
      </RowGroup>
      <DeleteRow
        keyPrefix="eventDetail"
        confirmationMessage={getString(`eventDetail.deleteMessage.${getDeletionScope(draft)}`)}
        isDisabled={isCalendarBlocked}
        deleteItem={() => sync.deleteEvent(draft.id)}
        onDeleted={() => navigation.goBack()}
      />
    </>
  );
}
