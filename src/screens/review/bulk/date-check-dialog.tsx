import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EventDraft } from '../../../domain/event-draft';
import { getString } from '../../../i18n/get-string';
import type { ButtonProps } from '../../../ui/components/button';
import { Text } from '../../../ui/components/text';
import { Dialog } from '../../../ui/dialogs/dialog';
import { EventSummary } from '../../../ui/events/event-summary';
import { SPACING } from '../../../ui/theme';
import { DraftNotices } from '../card/draft-notices';
import { useConflicts } from '../state/conflict-queries';
import { useReview } from '../state/review-context';

interface DateCheckDialogProps {
  /** Number of drafts that the batch would save, `uncertainDrafts` included. */
  savableCount: number;
  uncertainDrafts: EventDraft[];
  onSave: (excludedDrafts: EventDraft[]) => void;
  onDismiss: () => void;
}

const MAX_LISTED_DRAFTS = 3;

/** Asks whether a batch save includes the drafts whose dates are past, flagged or rescheduled. */
export function DateCheckDialog({
  savableCount,
  uncertainDrafts,
  onSave,
  onDismiss,
}: DateCheckDialogProps): ReactElement {
  const { source } = useReview().scan;
  const conflicts = useConflicts();
  const uncertainCount = uncertainDrafts.length;
  const saveCount = savableCount - uncertainCount;
  const checkAction: ButtonProps =
    saveCount === 0
      ? { label: getString('review.dateCheck.checkFirst'), onPress: onDismiss }
      : {
          label: getString('review.dateCheck.saveSome', { saveCount, uncertainCount }),
          onPress: () => onSave(uncertainDrafts),
        };

  return (
    <Dialog
      title={getString('review.dateCheck.title', { count: uncertainCount })}
      actions={[
        { label: getString('review.dateCheck.saveAll', { count: savableCount }), onPress: () => onSave([]) },
        { ...checkAction, variant: 'filled' },
      ]}
      onDismiss={onDismiss}
    >
      <View style={styles.list}>
        {uncertainDrafts.slice(0, MAX_LISTED_DRAFTS).map((draft) => (
          <EventSummary key={draft.id} event={draft}>
            <DraftNotices draft={draft} source={source} conflict={conflicts[draft.id]} />
          </EventSummary>
        ))}
        {uncertainCount > MAX_LISTED_DRAFTS && (
          <Text color="secondaryText">{getString('event.more', { count: uncertainCount - MAX_LISTED_DRAFTS })}</Text>
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.medium, paddingHorizontal: SPACING.extraLarge, paddingVertical: SPACING.small },
});
