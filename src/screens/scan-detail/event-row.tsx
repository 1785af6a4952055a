import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EventDraft } from '../../domain/event-draft';
import { Badge } from '../../ui/components/badge';
import { Surface } from '../../ui/components/surface';
import { Touchable } from '../../ui/components/touchable';
import { getEventBadge } from '../../ui/events/event-badge';
import { EventSummary } from '../../ui/events/event-summary';
import { SPACING } from '../../ui/theme';

export function EventRow({ draft, onPress }: { draft: EventDraft; onPress: () => void }): ReactElement {
  return (
    <Surface style={styles.card}>
      <Touchable testID="event-row" onPress={onPress} style={styles.content}>
        <EventSummary event={draft} trailing={<Badge {...getEventBadge(draft)} />} />
      </Touchable>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.small },
  content: { padding: SPACING.medium },
});
