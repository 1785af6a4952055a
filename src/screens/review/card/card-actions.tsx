import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDraftButtons } from './use-draft-buttons';
import type { EventDraft } from '../../../domain/event-draft';
import { Button, type ButtonProps } from '../../../ui/components/button';
import { ButtonRow } from '../../../ui/components/button-row';
import { SPACING } from '../../../ui/theme';

/** A row in which the recommended button is the widest. */
export function DraftButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactElement {
  return (
    <ButtonRow buttons={buttons.map((button) => ({ ...button, style: button.variant === 'filled' && styles.wide }))} />
  );
}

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
  wide: { flexGrow: 4 },
  actions: { padding: SPACING.large, paddingTop: SPACING.small },
  collapsedActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.extraSmall,
  },
});
