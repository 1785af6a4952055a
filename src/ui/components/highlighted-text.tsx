import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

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
  const highlightStyle = [{ color: colors[tone] }, tone === 'warning' && { backgroundColor: colors.warningContainer }];
  return (
    <Text {...textProps}>
      {splitTextBySpans(text, spans).map((segment, index) =>
        segment.isHighlighted ? (
          <NativeText key={index} testID="highlight" style={highlightStyle}>
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
