import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { FormatContext } from '../../../i18n/format-context';
import { formatEventTitle, formatTimeRange } from '../../../i18n/format-event';
import { getString } from '../../../i18n/get-string';
import type { DraftConflict } from '../../../services/sync/sync-service';
import { useFormatContext } from '../../../ui/state/queries';
import { SPACING, useColors } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';
import { Notice } from '../components/notice';

export function formatConflict(conflict: DraftConflict, context: FormatContext): string {
  switch (conflict.kind) {
    case 'duplicate':
      return getString('review.conflicts.duplicate');
    case 'overlap':
      return getString('review.conflicts.overlap', { title: formatEventTitle(conflict.entryTitle) });
    case 'rescheduled':
      return getString('review.conflicts.rescheduled', { time: formatTimeRange(conflict.existingEvent, context) });
  }
}

export function ConflictNotice({ conflict }: { conflict: DraftConflict }): ReactElement {
  const backgroundColor = useColors().warningContainer;
  const message = formatConflict(conflict, useFormatContext());
  useAnnouncement(message);
  return <Notice severity="warning" message={message} style={[styles.notice, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.large, paddingVertical: SPACING.medium },
});
