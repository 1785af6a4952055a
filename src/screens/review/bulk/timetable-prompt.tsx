import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BulkLastDayDialog } from './bulk-last-day-dialog';
import { needsLastDay } from '../../../domain/edits/recurrence-edits';
import type { EventDraft } from '../../../domain/event-draft';
import { getString } from '../../../i18n/get-string';
import { ButtonRow } from '../../../ui/components/button-row';
import { Surface } from '../../../ui/components/surface';
import { Text } from '../../../ui/components/text';
import { SPACING, useColors } from '../../../ui/theme';
import { useReview } from '../state/review-context';
import { listCurrentDrafts } from '../state/review-store';

/** Asks for one last day for all weekly series that have none. */
export function TimetablePrompt(): ReactElement {
  const backgroundColor = useColors().primaryContainer;
  const { storedDrafts, store } = useReview();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function listUnboundedDrafts(): EventDraft[] {
    return listCurrentDrafts(store.getState(), storedDrafts).filter(needsLastDay);
  }

  /** Writing an unchanged rule stores it as confirmed. */
  function confirmRules(): void {
    const edits = listUnboundedDrafts().map((draft) => ({
      drafts: [draft],
      changes: { recurrence: draft.recurrence },
    }));
    store.getState().applyEdits(edits);
  }

  return (
    <Surface style={[styles.question, { backgroundColor }]}>
      <View>
        <Text variant="bodyStrong">{getString('review.timetable.question')}</Text>
        <Text variant="caption">{getString('review.timetable.explanation')}</Text>
      </View>
      <ButtonRow
        buttons={[
          { variant: 'text', label: getString('review.timetable.keepRepeating'), onPress: confirmRules },
          { isCompact: true, label: getString('review.timetable.setLastDay'), onPress: () => setIsDialogOpen(true) },
        ]}
      />
      {isDialogOpen && <BulkLastDayDialog drafts={listUnboundedDrafts()} onDismiss={() => setIsDialogOpen(false)} />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.medium, padding: SPACING.large },
});
