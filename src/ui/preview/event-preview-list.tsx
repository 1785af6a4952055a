import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EventDraft } from '../../domain/event-draft';
import { getString } from '../../i18n/get-string';
import { Surface } from '../components/surface';
import { Text } from '../components/text';
import { EventSummary } from '../events/event-summary';
import { SPACING } from '../theme';

const MAX_VISIBLE_DRAFTS = 3;

export function EventPreviewList({ drafts }: { drafts: EventDraft[] }): ReactElement {
  const hiddenCount = drafts.length - MAX_VISIBLE_DRAFTS;
  return (
    <>
      {drafts.slice(0, MAX_VISIBLE_DRAFTS).map((draft, index) => (
        <Surface key={index} testID="event-preview" style={styles.card}>
          <EventSummary event={draft} />
        </Surface>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" color="secondaryText" style={styles.hiddenCount}>
          {getString('event.more', { count: hiddenCount })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.medium },
  hiddenCount: { textAlign: 'center' },
});
