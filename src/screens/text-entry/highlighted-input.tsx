import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { SourceSpan } from '../../domain/source-document';
import { getString } from '../../i18n/get-string';
import { Surface } from '../../ui/components/surface';
import { TextInput } from '../../ui/components/text-input';
import { splitTextBySpans } from '../../ui/text-segments';
import { SPACING, useColors } from '../../ui/theme';

interface HighlightedInputProps {
  text: string;
  /** `null` disables highlighting: the input fills the available height and scrolls its own content. */
  spans: SourceSpan[] | null;
  onChangeText: (text: string) => void;
}

/**
 * A transparent copy of `text` behind the input draws the highlights and sets the height.
 * The input holds plain text, so a highlight never moves the cursor or interrupts the keyboard's composition.
 */
export function HighlightedInput({ text, spans, onChangeText }: HighlightedInputProps): ReactElement {
  const colors = useColors();
  const placeholder = getString('textEntry.placeholder');
  return (
    <Surface style={[styles.surface, spans === null && styles.fill]}>
      {spans !== null && (
        <Text aria-hidden textBreakStrategy="simple" style={[styles.text, styles.transparent]}>
          {splitTextBySpans(`${text || placeholder}\n `, spans).map((segment, index) =>
            segment.isHighlighted ? (
              <Text key={index} testID="highlight" style={{ backgroundColor: colors.primaryContainer }}>
                {segment.text}
              </Text>
            ) : (
              segment.text
            ),
          )}
        </Text>
      )}
      <TextInput
        label={getString('textEntry.label')}
        placeholder={placeholder}
        autoFocus
        multiline
        scrollEnabled={spans === null}
        textBreakStrategy="simple"
        value={text}
        onChangeText={onChangeText}
        style={[StyleSheet.absoluteFill, styles.text, styles.input]}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: { minHeight: 136 },
  fill: { flex: 1 },
  text: { padding: SPACING.large, paddingTop: SPACING.large, fontSize: 18, lineHeight: 26 },
  // Android reads the keyword `transparent`, the integer 0, as an unset color.
  transparent: { color: '#FFFFFF00' },
  input: { verticalAlign: 'top' },
});
