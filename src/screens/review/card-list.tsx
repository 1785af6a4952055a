import { useCallback, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { BulkToolbar } from './bulk/bulk-toolbar';
import { EventCard } from './card/event-card';
import { ProblemBanner } from './problem-banner';
import { useReview } from './state/review-context';
import type { ReviewFocus } from './state/review-store';
import type { SaveMutation } from './state/use-save-mutation';
import type { EventDraft } from '../../domain/event-draft';
import { SPACING } from '../../ui/theme';

/** Keeps the error below a focused field above the keyboard too. */
const KEYBOARD_MARGIN = 56;
/** Number of viewport heights that stay mounted. */
const WINDOW_SIZE = 5;

function renderScrollView(scrollProps: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...scrollProps} bottomOffset={KEYBOARD_MARGIN} />;
}

/** `FlatList` does not reposition recycled containers, so the focus order of the forms follows their visual order. */
export function CardList({ saveMutation }: { saveMutation: SaveMutation }): ReactElement {
  const { storedDrafts, store } = useReview();
  const listRef = useRef<FlatList<EventDraft>>(null);
  const revealedFocus = useRef<ReviewFocus>(null);
  const animated = !useReducedMotion();
  const scrollToTop = useCallback(() => listRef.current?.scrollToOffset({ offset: 0, animated }), [animated]);

  /** Scrolls a card to the top once after the user expands it. The list has measured the card by the next frame. */
  function revealExpandedCard(draftId: string, index: number): void {
    const { focus } = store.getState();
    if (focus?.draftId !== draftId || focus.field !== null || focus === revealedFocus.current) return;
    revealedFocus.current = focus;
    requestAnimationFrame(() => listRef.current?.scrollToIndex({ index, animated }));
  }

  return (
    <FlatList
      ref={listRef}
      data={storedDrafts}
      renderItem={({ item, index }) => (
        <View onLayout={() => revealExpandedCard(item.id, index)} style={styles.item}>
          <EventCard storedDraft={item} />
        </View>
      )}
      renderScrollComponent={renderScrollView}
      windowSize={WINDOW_SIZE}
      // On Android, clipping detaches a focused input and closes the keyboard.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <>
          <ProblemBanner saveMutation={saveMutation} onShow={scrollToTop} />
          {storedDrafts.length > 1 && (
            <View style={styles.item}>
              <BulkToolbar />
            </View>
          )}
        </>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.large },
  item: { gap: SPACING.small, paddingBottom: SPACING.small },
});
