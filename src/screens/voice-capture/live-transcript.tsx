import { type ComponentRef, type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { getString } from '../../i18n/get-string';
import { HighlightedText } from '../../ui/components/highlighted-text';
import { screenStyles } from '../../ui/components/screen';
import { Text } from '../../ui/components/text';
import { EventPreviewList } from '../../ui/preview/event-preview-list';
import { useEventPreview } from '../../ui/preview/use-event-preview';
import { SPACING } from '../../ui/theme';

const MIN_VISIBLE_TRANSCRIPT_HEIGHT = 152;

/** Shows `transcript` with its recognized phrases and events, scrolled to the latest words. */
export function LiveTranscript({ transcript }: { transcript: string }): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const { drafts, spans } = useEventPreview('voice', transcript);

  function scrollToLatestWords({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (transcript !== '')
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, layout.height - MIN_VISIBLE_TRANSCRIPT_HEIGHT),
        animated: false,
      });
  }

  return (
    <ScrollView ref={scrollViewRef} tabIndex={0} contentContainerStyle={screenStyles.content}>
      <View style={styles.transcript} onLayout={scrollToLatestWords}>
        {transcript === '' ? (
          <>
            <Text variant="heading">{getString('voiceCapture.prompt')}</Text>
            <Text color="secondaryText">{getString('voiceCapture.example')}</Text>
          </>
        ) : (
          <HighlightedText variant="heading" text={transcript} spans={spans} />
        )}
      </View>
      <EventPreviewList drafts={drafts} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  transcript: { gap: SPACING.small, paddingHorizontal: SPACING.extraSmall, paddingVertical: SPACING.large },
});
