import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { PickedWord } from './use-line-selection';
import { getString } from '../../../i18n/get-string';
import { Chip } from '../../../ui/components/chip';
import { Text } from '../../../ui/components/text';
import { MIN_TOUCH_SIZE } from '../../../ui/theme';
import { ChipGroup } from '../components/chip-group';

interface PickedWordsProps {
  words: PickedWord[];
  toggleWord: (key: string) => void;
}

/** One printed line often holds several fields, so each word of the picked lines can be excluded. */
export function PickedWords({ words, toggleWord }: PickedWordsProps): ReactElement {
  return (
    <ScrollView style={styles.words}>
      <Text variant="caption" color="secondaryText">
        {getString('review.picker.wordInstruction')}
      </Text>
      <ChipGroup accessibilityLabel={getString('review.picker.pickedWords')}>
        {words.map(({ key, text, isIncluded }) => (
          <Chip key={key} label={text} isSelected={isIncluded} onPress={() => toggleWord(key)} />
        ))}
      </ChipGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  words: { maxHeight: 3 * MIN_TOUCH_SIZE },
});
