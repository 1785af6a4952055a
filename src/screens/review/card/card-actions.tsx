import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDraftButtons } from './use-draft-buttons';
import type { EventDraft } from '../../../domain/event-draft';
import { Button } from '../../../ui/components/button';
import { ButtonRow } from '../../../ui/components/button-row';
import { SPACING } from '../../../ui/theme';

interface CardActionsProps {
  draft: EventDraft;
  /** Renders text buttons, for a collapsed card. */
  isCompact: boolean;
}

export function CardActions({ draft, isCompact }: CardActionsProps): ReactElement {
  const buttons = useDraftButtons(draft);
  if (!isCompact) {
    return (
      <View style={styles.actions}>
        <ButtonRow buttons={buttons.map((button) => ({ ...button, isCompact: true }))} />
      </View>
    );
  }
  return (
    <View style={styles.compactActions}>
      {buttons.map((button) => (
        <Button key={button.label} {...button} variant={button.variant === 'filled' ? 'text' : 'neutral'} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { padding: SPACING.large, paddingTop: SPACING.small },
  compactActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.extraSmall,
  },
});
