import type { ReactElement } from 'react';

import type { SourceSpan } from '../../domain/source-document';
import { splitTextBySpans } from '../text-segments';
import { useColors } from '../theme';
import { Text, type TextProps } from './text';

interface HighlightedTextProps extends TextProps {
  text: string;
  spans: SourceSpan[];
  /** `primary` colors the spans; `warning` also gives them a background. */
  tone?: 'primary' | 'warning';
}

export function HighlightedText({ text, spans, tone = 'primary', ...textProps }: HighlightedTextProps): ReactElement {
  const colors = useColors();
  const highlightStyle = tone === 'warning' && { backgroundColor: colors.warningContainer };
  return (
    <Text {...textProps}>
      {splitTextBySpans(text, spans).map((segment, index) =>
        segment.isHighlighted ? (
          <Text key={index} testID="highlight" variant={textProps.variant} color={tone} style={highlightStyle}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
