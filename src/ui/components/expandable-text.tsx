import { type ReactElement, useState } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Button } from './button';
import { Surface } from './surface';
import { Text } from './text';
import { getString } from '../../i18n/get-string';
import { SPACING } from '../theme';

interface ExpandableTextProps extends Pick<ViewProps, 'style'> {
  text: string;
  /** The number of lines that show before "Show all". */
  excerptLineCount?: number;
}

const EXCERPT_LINE = '[^\\n]{0,80}';

/** iOS does not draw a very tall text view, so long text is split, at a line break or a space where there is one. */
const CHUNK = /.{1,1000}(?:\n|$)|.{1,1000} |.{1,1000}/gsu;

export function ExpandableText({ text, excerptLineCount = 4, style }: ExpandableTextProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const fullText = text.trim();
  const excerptPattern = new RegExp(`^(?:${EXCERPT_LINE}\\n?){${excerptLineCount}}`, 'u');
  const excerpt = excerptPattern.exec(fullText)?.[0] ?? '';
  const isTruncated = excerpt.length < fullText.length;
  const chunks = isTruncated && !isExpanded ? [`${excerpt.trimEnd()}…`] : fullText.match(CHUNK);
  return (
    <Surface style={[styles.surface, style]}>
      {chunks?.map((chunk, index) => (
        <Text key={index} selectable>
          {chunk.trimEnd()}
        </Text>
      ))}
      {isTruncated && (
        <Button
          variant="text"
          label={getString(isExpanded ? 'common.showLess' : 'common.showAll')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: { padding: SPACING.large },
  toggle: { alignSelf: 'flex-start', marginStart: -SPACING.medium, marginBottom: -SPACING.medium },
});
