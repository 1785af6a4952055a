import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EventDraft } from '../../domain/event-draft';
import { formatDateRange, formatEventTitle, formatTimeRange } from '../../i18n/format-event';
import { Badge } from '../../ui/components/badge';
import { Surface } from '../../ui/components/surface';
import { Touchable } from '../../ui/components/touchable';
import { getEventBadge } from '../../ui/events/event-badge';
import { EventSummary } from '../../ui/events/event-summary';
import { useFormatContext } from '../../ui/state/queries';
import { SPACING } from '../../ui/theme';

export function EventRow({ draft, onPress }: { draft: EventDraft; onPress: () => void }): ReactElement {
  const context = useFormatContext();
  const badge = getEventBadge(draft);
  const labelParts = [
    formatEventTitle(draft.title),
    formatDateRange(draft, context),
    formatTimeRange(draft, context),
    badge.label,
  ];
  return (
    <Surface style={styles.card}>
      <Touchable aria-label={labelParts.join(', ')} onPress={onPress} style={styles.content}>
        <EventSummary event={draft} trailing={<Badge {...badge} />} />
      </Touchable>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.small },
  content: { padding: SPACING.medium },
});
