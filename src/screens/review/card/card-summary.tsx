import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DraftNotices } from './draft-notices';
import type { EventDraft } from '../../../domain/event-draft';
import { getString } from '../../../i18n/get-string';
import type { DraftConflict } from '../../../services/sync/sync-service';
import { Icon } from '../../../ui/components/icon';
import { Text } from '../../../ui/components/text';
import { Touchable } from '../../../ui/components/touchable';
import { EventSummary } from '../../../ui/events/event-summary';
import { SPACING } from '../../../ui/theme';
import { SelectionIcon } from '../components/selection-icon';
import { useLimitedRecurrence } from '../recurrence/use-limited-recurrence';
import { useReview, useReviewState } from '../state/review-context';

interface CardSummaryProps {
  draft: EventDraft;
  conflict: DraftConflict | undefined;
  isExpanded: boolean;
}

/** Expands or collapses its card. A long press starts the selection mode, in which it is a checkbox. */
export function CardSummary({ draft, conflict, isExpanded }: CardSummaryProps): ReactElement {
  const { scan, storedDrafts, store } = useReview();
  const { toggleExpansion, toggleSelection } = store.getState();
  const isSelected = useReviewState((state) => state.selectedIds?.includes(draft.id));
  const isSelecting = isSelected !== undefined;
  const recurrence = useLimitedRecurrence(draft);
  const position = storedDrafts.findIndex(({ id }) => id === draft.id) + 1;
  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-expanded={isSelecting ? undefined : isExpanded}
      onPress={() => (isSelecting ? toggleSelection(draft.id) : toggleExpansion(draft.id))}
      onLongPress={() => toggleSelection(draft.id)}
      style={[styles.summary, isExpanded ? styles.aboveForm : !isSelecting && styles.aboveActions]}
    >
      <View style={styles.content}>
        {isExpanded ? (
          <Text variant="captionStrong" color="secondaryText">
            {getString('review.cardPosition', { position, count: storedDrafts.length })}
          </Text>
        ) : (
          <EventSummary event={{ ...draft, recurrence }}>
            {draft.personName !== null && (
              <Text variant="caption" color="secondaryText">
                {draft.personName}
              </Text>
            )}
            <DraftNotices draft={draft} source={scan.source} conflict={conflict} />
          </EventSummary>
        )}
      </View>
      {isSelecting ? (
        <SelectionIcon isSelected={isSelected} />
      ) : (
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small, padding: SPACING.medium },
  aboveForm: { paddingStart: SPACING.large },
  aboveActions: { paddingBottom: 0 },
  content: { flex: 1 },
});
