import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet, type TextInput as NativeTextInput } from 'react-native';

import { getString } from '../../i18n/get-string';
import type { RecordingResult } from '../../services/speech/speech-service';
import { Icon } from '../../ui/components/icon';
import { IconButton } from '../../ui/components/icon-button';
import { Surface } from '../../ui/components/surface';
import { TextInput } from '../../ui/components/text-input';
import { Dialog } from '../../ui/dialogs/dialog';
import { useRecorder } from '../../ui/speech/use-recorder';
import { type SpeechProblemProps, useSpeechProblem } from '../../ui/speech/use-speech-problem';
import { RADIUS, SPACING, TYPOGRAPHY, useColors } from '../../ui/theme';

interface VoiceSearchDialogProps extends SpeechProblemProps {
  onDismiss: () => void;
}

function VoiceSearchDialog({ onDismiss, ...problemProps }: VoiceSearchDialogProps): ReactElement {
  return <Dialog {...useSpeechProblem(problemProps)} onDismiss={onDismiss} />;
}

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ query, onChangeQuery }: SearchFieldProps): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  const inputRef = useRef<ComponentRef<typeof NativeTextInput>>(null);
  const { status, startRecording, stopRecording } = useRecorder();
  const [problemStatus, setProblemStatus] = useState<RecordingResult['status'] | null>(null);
  const isRecording = status !== 'idle';

  function applyRecordingResult(result: RecordingResult): void {
    if ('transcript' in result && result.transcript.trim() !== '') onChangeQuery(result.transcript);
    else if (navigation.isFocused()) setProblemStatus(result.status);
  }

  function startVoiceSearch(): void {
    setProblemStatus(null);
    startRecording({ onTranscript: onChangeQuery, onResult: applyRecordingResult });
  }

  function focusInput(): void {
    setProblemStatus(null);
    inputRef.current?.focus();
  }

  return (
    <Surface style={[styles.field, isRecording && { backgroundColor: colors.primaryContainer }]}>
      <Icon name="magnify" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        label={getString('home.search')}
        placeholder={getString(isRecording ? 'home.listening' : 'home.search')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={onChangeQuery}
        style={styles.input}
      />
      {query !== '' && !isRecording && (
        <IconButton
          icon="close"
          color="secondaryText"
          label={getString('home.clearSearch')}
          onPress={() => onChangeQuery('')}
        />
      )}
      <IconButton
        icon={isRecording ? 'stop-circle' : 'microphone-outline'}
        color={isRecording ? 'primary' : 'secondaryText'}
        label={getString(isRecording ? 'home.stopListening' : 'home.voiceSearch')}
        onPress={isRecording ? stopRecording : startVoiceSearch}
      />
      {problemStatus && (
        <VoiceSearchDialog
          status={problemStatus}
          onRetry={startVoiceSearch}
          onType={focusInput}
          onDismiss={() => setProblemStatus(null)}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.medium,
    paddingEnd: SPACING.extraSmall,
    borderRadius: RADIUS.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACING.small,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
