import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { BulkToolbar } from './bulk/bulk-toolbar';
import { TimetableQuestion } from './bulk/timetable-question';
import { EventCard } from './card/event-card';
import { useReview } from './state/review-context';
import type { EventDraft } from '../../domain/event-draft';
import { SPACING } from '../../ui/theme';

interface CardListProps {
  /** Scrolls with the cards, above them. */
  header: ReactNode;
  ref: Ref<FlatList<EventDraft>>;
}

/** Keeps the error below a focused field above the keyboard too. */
const KEYBOARD_MARGIN = 56;
/** Number of viewport heights that stay mounted. */
const WINDOW_SIZE = 5;

function renderCard({ item }: ListRenderItemInfo<EventDraft>): ReactElement {
  return (
    <View style={styles.item}>
      <EventCard storedDraft={item} />
    </View>
  );
}

function renderScrollView(scrollProps: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...scrollProps} bottomOffset={KEYBOARD_MARGIN} />;
}

/** A `FlatList` keeps the row with the focused input mounted, and its rows stay in the screen reader's order. */
export function CardList({ header, ref }: CardListProps): ReactElement {
  const { storedDrafts } = useReview();
  return (
    <FlatList
      ref={ref}
      data={storedDrafts}
      renderItem={renderCard}
      renderScrollComponent={renderScrollView}
      windowSize={WINDOW_SIZE}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <>
          {header}
          {storedDrafts.length > 1 && (
            <View style={styles.item}>
              <BulkToolbar />
              <TimetableQuestion />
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
