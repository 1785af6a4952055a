import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DraftConflict } from '../../../services/sync/sync-service';
import { useFormatContext } from '../../../ui/state/queries';
import { SPACING, useColors } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';
import { Notice } from '../components/notice';
import { formatConflict } from '../messages/format-conflict';

export function ConflictNotice({ conflict }: { conflict: DraftConflict }): ReactElement {
  const backgroundColor = useColors().warningContainer;
  const message = formatConflict(conflict, useFormatContext());
  useAnnouncement(message);
  return <Notice severity="warning" message={message} style={[styles.notice, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.large, paddingVertical: SPACING.medium },
});
