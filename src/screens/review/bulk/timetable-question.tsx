import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BulkLastDayDialog } from './bulk-last-day-dialog';
import type { EventDraft } from '../../../domain/event-draft';
import { isEndless } from '../../../domain/recurrence-edits';
import { translate } from '../../../i18n/translate';
import { ButtonRow } from '../../../ui/components/button-row';
import { Surface } from '../../../ui/components/surface';
import { Text } from '../../../ui/components/text';
import { SPACING, useColors } from '../../../ui/theme';
import { useDraftsValue, useReview } from '../state/review-context';
import { getCurrentDraft } from '../state/review-store';

/** A timetable has at least this many weekly series. */
const MIN_SERIES_COUNT = 2;

function isEndlessWeeklySeries({ recurrence }: EventDraft): boolean {
  return recurrence?.frequency === 'weekly' && isEndless(recurrence);
}

/** Asks for one last day for all series of a timetable that states none. Either answer removes the question. */
export function TimetableQuestion(): ReactElement | null {
  const backgroundColor = useColors().primaryContainer;
  const { storedDrafts, store } = useReview();
  const [isUnanswered, setIsUnanswered] = useState(
    storedDrafts.filter(isEndlessWeeklySeries).length >= MIN_SERIES_COUNT,
  );
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hasEndlessSeries = useDraftsValue(storedDrafts, (drafts) => drafts.some(isEndlessWeeklySeries));
  if (!isUnanswered || !hasEndlessSeries) return null;

  return (
    <Surface style={[styles.question, { backgroundColor }]}>
      <View>
        <Text variant="bodyStrong">{translate('review.timetable.question')}</Text>
        <Text variant="caption">{translate('review.timetable.explanation')}</Text>
      </View>
      <ButtonRow
        buttons={[
          {
            variant: 'text',
            label: translate('review.timetable.keepRepeating'),
            onPress: () => setIsUnanswered(false),
          },
          { isCompact: true, label: translate('review.timetable.setLastDay'), onPress: () => setIsDialogOpen(true) },
        ]}
      />
      {isDialogOpen && (
        <BulkLastDayDialog
          drafts={storedDrafts.filter((draft) => isEndlessWeeklySeries(getCurrentDraft(store.getState(), draft)))}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.medium, padding: SPACING.large },
});
