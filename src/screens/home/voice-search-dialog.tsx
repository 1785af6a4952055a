import type { ReactElement } from 'react';

import { Dialog } from '../../ui/dialogs/dialog';
import { type SpeechProblemProps, useSpeechProblem } from '../../ui/speech/use-speech-problem';

interface VoiceSearchDialogProps extends SpeechProblemProps {
  onDismiss: () => void;
}

export function VoiceSearchDialog({ onDismiss, ...problemProps }: VoiceSearchDialogProps): ReactElement {
  return <Dialog {...useSpeechProblem(problemProps)} onDismiss={onDismiss} />;
}
