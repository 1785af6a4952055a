import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { EventCard } from './event-card';
import { SPACING } from '../../../ui/theme';
import { BulkToolbar } from '../bulk/bulk-toolbar';
import { ProblemBanner } from '../problem-banner';
import { useReview } from '../state/review-context';
import type { ReviewFocus } from '../state/review-store';
import type { SaveMutation } from '../state/use-save-mutation';

/** Keeps the error below a focused field above the keyboard too. */
const KEYBOARD_MARGIN = 56;
const ESTIMATED_CARD_HEIGHT = 120;

function renderScrollView(scrollProps: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...scrollProps} bottomOffset={KEYBOARD_MARGIN} />;
}

export function CardList({ saveMutation }: { saveMutation: SaveMutation }): ReactElement {
  const { storedDrafts, store } = useReview();
  const listRef = useRef<LegendListRef>(null);
  const handledFocusRef = useRef<ReviewFocus>(null);
  const animated = !useReducedMotion();

  function scrollToTop(): void {
    requestAnimationFrame(() => void listRef.current?.scrollToOffset({ offset: 0, animated: false }));
  }

  /** Scrolls a card to the top once after the user expands it. The list has measured the card by the next frame. */
  function scrollToExpandedCard(draftId: string, index: number): void {
    const { focus } = store.getState();
    if (focus?.draftId !== draftId || focus.field !== null || focus === handledFocusRef.current) return;
    handledFocusRef.current = focus;
    requestAnimationFrame(() => void listRef.current?.scrollToIndex({ index, animated }));
  }

  return (
    <LegendList
      ref={listRef}
      data={storedDrafts}
      renderItem={({ item, index }) => (
        <View onLayout={() => scrollToExpandedCard(item.id, index)} style={styles.item}>
          <EventCard storedDraft={item} />
        </View>
      )}
      renderScrollComponent={renderScrollView}
      keyExtractor={(draft) => draft.id}
      estimatedItemSize={ESTIMATED_CARD_HEIGHT}
      // A form has local state, which must not pass to another draft.
      recycleItems={false}
      maintainVisibleContentPosition={false}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <>
          <ProblemBanner saveMutation={saveMutation} onShow={scrollToTop} />
          <BulkToolbar />
        </>
      }
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  item: { paddingHorizontal: SPACING.large, paddingBottom: SPACING.small },
});
