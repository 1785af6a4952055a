import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DraftButtonRow } from './draft-button-row';
import { useDraftButtons } from './use-draft-buttons';
import type { EventDraft } from '../../../domain/event-draft';
import { Button } from '../../../ui/components/button';
import { SPACING } from '../../../ui/theme';

interface CardActionsProps {
  draft: EventDraft;
  isCollapsed: boolean;
}

export function CardActions({ draft, isCollapsed }: CardActionsProps): ReactElement {
  const buttons = useDraftButtons(draft);
  if (!isCollapsed) {
    return (
      <View style={styles.actions}>
        <DraftButtonRow buttons={buttons.map((button) => ({ ...button, isCompact: true }))} />
      </View>
    );
  }
  return (
    <View style={styles.collapsedActions}>
      {buttons.map((button) => (
        <Button key={button.label} {...button} variant={button.variant === 'filled' ? 'text' : 'neutral'} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { padding: SPACING.large, paddingTop: SPACING.small },
  collapsedActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.extraSmall,
  },
});
