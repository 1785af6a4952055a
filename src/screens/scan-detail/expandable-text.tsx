import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getString } from '../../i18n/get-string';
import { Button } from '../../ui/components/button';
import { Surface } from '../../ui/components/surface';
import { Text } from '../../ui/components/text';
import { SPACING } from '../../ui/theme';

/** Up to four lines of at most 160 characters each. */
const EXCERPT = /^(?:[^\n]{0,160}\n){0,3}[^\n]{0,160}/u;

/** iOS does not draw a very tall text view, so long text is split, at a line break or a space where there is one. */
const CHUNK = /.{1,1000}(?:\n|$)|.{1,1000} |.{1,1000}/gsu;

export function ExpandableText({ text }: { text: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const fullText = text.trim();
  const excerpt = EXCERPT.exec(fullText)?.[0] ?? '';
  const isTruncated = excerpt.length < fullText.length;
  const chunks = isTruncated && !isExpanded ? [`${excerpt.trimEnd()}…`] : fullText.match(CHUNK);
  return (
    <Surface style={styles.surface}>
      {chunks?.map((chunk, index) => (
        <Text key={index} selectable>
          {chunk.trimEnd()}
        </Text>
      ))}
      {isTruncated && (
        <Button
          variant="text"
          label={getString(isExpanded ? 'scanDetail.showLess' : 'scanDetail.showAll')}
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
