import { useState, type ReactElement } from 'react';

import { LineList } from './line-list';
import { LineOverlay } from './line-overlay';
import { PickedWords } from './picked-words';
import { useLineSelection } from './use-line-selection';
import { joinPickedLines, type TextProperty } from '../../../domain/edits/text-edits';
import { getString } from '../../../i18n/get-string';
import { Button } from '../../../ui/components/button';
import { IconButton } from '../../../ui/components/icon-button';
import { Text } from '../../../ui/components/text';
import { FullScreenDialog } from '../dialogs/full-screen-dialog';
import { getLineBox } from '../source/text-geometry';
import { useReview } from '../state/review-context';

interface PhotoTextPickerProps {
  field: TextProperty;
  onPick: (text: string) => void;
  /** Called whenever the picker closes, before `onPick` too. */
  onDismiss: () => void;
}

/** Composes the value of `field` from recognized lines, on the photo or in a list. */
export function PhotoTextPicker({ field, onPick, onDismiss }: PhotoTextPickerProps): ReactElement {
  const { scan, sourceLines } = useReview();
  const { imagePath, imageSize } = scan;
  const selection = useLineSelection(sourceLines);
  const [isListVisible, setIsListVisible] = useState(() => !sourceLines.some(getLineBox));
  const pickedText = joinPickedLines(field, selection.pickedLines);

  function confirmText(): void {
    onDismiss();
    onPick(pickedText);
  }

  const viewToggle = (
    <IconButton
      icon={isListVisible ? 'image-outline' : 'format-list-bulleted'}
      label={getString(isListVisible ? 'review.picker.showPhoto' : 'review.picker.showList')}
      onPress={() => setIsListVisible(!isListVisible)}
    />
  );
  const footer = (
    <>
      {selection.words.length > 0 ? (
        <PickedWords {...selection} />
      ) : (
        <Text color="secondaryText">{getString(`review.picker.instruction.${field}`)}</Text>
      )}
      <Button
        label={getString(`review.picker.confirm.${field}`)}
        isDisabled={pickedText === ''}
        onPress={confirmText}
      />
    </>
  );
  return (
    <FullScreenDialog
      title={getString('review.picker.title')}
      trailing={viewToggle}
      footer={footer}
      onDismiss={onDismiss}
    >
      {isListVisible || imagePath === null || imageSize === null ? (
        <LineList {...selection} />
      ) : (
        <LineOverlay {...selection} imagePath={imagePath} imageSize={imageSize} />
      )}
    </FullScreenDialog>
  );
}
