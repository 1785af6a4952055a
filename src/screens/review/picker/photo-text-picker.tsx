import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { LineList } from './line-list';
import { LineOverlay } from './line-overlay';
import { PickedWords } from './picked-words';
import { useLineSelection } from './use-line-selection';
import { joinPickedLines, type TextProperty } from '../../../domain/text-edits';
import { translate } from '../../../i18n/translate';
import { Button } from '../../../ui/components/button';
import { IconButton } from '../../../ui/components/icon-button';
import { ScreenFrame } from '../../../ui/components/screen';
import { Text } from '../../../ui/components/text';
import { SPACING } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';
import { getLineBox } from '../source/text-geometry';
import { useReview } from '../state/review-context';

interface PhotoTextPickerProps {
  field: TextProperty;
  onPick: (text: string) => void;
  /** Called whenever the picker closes, before `onPick` too. */
  onDismiss: () => void;
}

/** A full-screen dialog that composes the value of `field` from recognized lines, on the photo or in a list. */
export function PhotoTextPicker({ field, onPick, onDismiss }: PhotoTextPickerProps): ReactElement {
  const { scan, sourceLines } = useReview();
  const { imagePath, imageSize } = scan;
  const selection = useLineSelection(sourceLines);
  const [isListVisible, setIsListVisible] = useState(() => !sourceLines.some(getLineBox));
  const pickedText = joinPickedLines(field, selection.pickedLines);
  const title = translate('review.picker.title');
  const instruction = translate(`review.picker.instruction.${field}`);
  useAnnouncement(instruction);
  useEffect(() => Keyboard.dismiss(), []);

  function confirmText(): void {
    onDismiss();
    onPick(pickedText);
  }

  const header = (
    <View style={styles.header}>
      <IconButton icon="close" label={translate('common.cancel')} onPress={onDismiss} />
      <Text role="heading" variant="bodyStrong" style={styles.title}>
        {title}
      </Text>
      <IconButton
        icon={isListVisible ? 'image-outline' : 'format-list-bulleted'}
        label={translate(isListVisible ? 'review.picker.showPhoto' : 'review.picker.showList')}
        onPress={() => setIsListVisible(!isListVisible)}
      />
    </View>
  );
  const footer = (
    <>
      {selection.words.length > 0 ? <PickedWords {...selection} /> : <Text color="secondaryText">{instruction}</Text>}
      <Button
        label={translate(`review.picker.confirm.${field}`)}
        isDisabled={pickedText === ''}
        onPress={confirmText}
      />
    </>
  );
  return (
    <Portal>
      <Modal visible onDismiss={onDismiss} style={styles.modal} contentContainerStyle={styles.fill}>
        <View role="dialog" aria-modal aria-label={title} style={styles.fill}>
          <ScreenFrame header={header} footer={footer}>
            {isListVisible || imagePath === null || imageSize === null ? (
              <LineList {...selection} />
            ) : (
              <LineOverlay {...selection} imagePath={imagePath} imageSize={imageSize} />
            )}
          </ScreenFrame>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: SPACING.extraSmall },
  title: { flex: 1, textAlign: 'center' },
});
