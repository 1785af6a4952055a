import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HighlightedInput } from './highlighted-input';
import { MAX_TEXT_LENGTH } from '../../domain/limits';
import { getString } from '../../i18n/get-string';
import { Banner } from '../../ui/components/banner';
import { ButtonRow } from '../../ui/components/button-row';
import { Header } from '../../ui/components/header';
import { Screen, screenStyles } from '../../ui/components/screen';
import { Text } from '../../ui/components/text';
import { DiscardGuard } from '../../ui/dialogs/discard-guard';
import { EventPreviewList } from '../../ui/preview/event-preview-list';
import { MAX_PREVIEW_TEXT_LENGTH, useEventPreview } from '../../ui/preview/use-event-preview';
import { useShowSnackbar } from '../../ui/snackbar';
import { useServices } from '../../ui/state/services-context';
import { useServiceMutation } from '../../ui/state/use-service-mutation';
import type { ScreenProps } from '../routes';

function LengthNotice({ textLength }: { textLength: number }): ReactElement {
  if (textLength > MAX_TEXT_LENGTH) {
    return <Banner message={getString('textEntry.tooLong', { textLength, maxLength: MAX_TEXT_LENGTH })} />;
  }
  return (
    <Text variant="caption" color="secondaryText">
      {getString('textEntry.previewUnavailable')}
    </Text>
  );
}

export function TextEntryScreen({ navigation, route }: ScreenProps<'TextEntry'>): ReactElement {
  const { clipboard } = useServices().device;
  const insets = useSafeAreaInsets();
  const showSnackbar = useShowSnackbar();
  const [text, setText] = useState(route.params?.initialText ?? '');
  const { drafts, spans } = useEventPreview('text', text);
  const { mutate: pasteText } = useServiceMutation(clipboard.readText, (pastedText) => {
    if (pastedText.trim() === '') showSnackbar({ message: getString('textEntry.clipboardEmpty') });
    else setText((currentText) => (currentText.trim() === '' ? pastedText : `${currentText}\n${pastedText}`));
  });
  const hasText = text.trim() !== '';
  const hasPreview = text.length <= MAX_PREVIEW_TEXT_LENGTH;

  const footer = (
    <ButtonRow
      buttons={[
        { variant: 'tonal', icon: 'content-paste', label: getString('textEntry.paste'), onPress: pasteText },
        {
          label: getString('common.continue'),
          isDisabled: !hasText || text.length > MAX_TEXT_LENGTH,
          onPress: () => navigation.replace('Processing', { inputs: [{ source: 'text', text }] }),
        },
      ]}
    />
  );

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.screen}>
      <Screen header={<Header title={getString('textEntry.title')} />} footer={footer}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[screenStyles.content, styles.content]}>
          {!hasPreview && <LengthNotice textLength={text.length} />}
          <HighlightedInput text={text} spans={hasPreview ? spans : null} onChangeText={setText} />
          <EventPreviewList drafts={drafts} />
        </ScrollView>
        <DiscardGuard hasText={hasText} />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
});
