import { useRef, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useVoiceSearch } from './use-voice-search';
import { getString } from '../../i18n/get-string';
import { Icon } from '../../ui/components/icon';
import { IconButton } from '../../ui/components/icon-button';
import { Surface } from '../../ui/components/surface';
import { TextInput } from '../../ui/components/text-input';
import { RADIUS, SPACING, TYPOGRAPHY, useColors } from '../../ui/theme';

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ query, onChangeQuery }: SearchFieldProps): ReactElement {
  const colors = useColors();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const { isRecording, transcript, toggleRecording, dialog } = useVoiceSearch(onChangeQuery, () =>
    inputRef.current?.focus(),
  );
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
        readOnly={isRecording}
        value={isRecording ? transcript : query}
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
        onPress={toggleRecording}
      />
      {dialog}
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
