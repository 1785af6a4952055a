import { getString } from '../../i18n/get-string';
import type { TranscriptionResult } from '../../ports/speech-recognizer';
import type { ButtonProps } from '../components/button';
import { useServices } from '../state/services-context';
import { useOpenSettingsAction } from '../state/use-open-settings-action';
import { useServiceMutation } from '../state/use-service-mutation';

export interface SpeechProblemProps {
  /** The status of a recording that produced no text. */
  status: TranscriptionResult['status'];
  onRetry: () => void;
  onType: () => void;
}

interface SpeechProblem {
  title: string;
  message: string;
  /** The recommended action is first, and typing is last. */
  actions: ButtonProps[];
}

/** Returns the explanation and next steps that voice capture and voice search share. */
export function useSpeechProblem({ status, onRetry, onType }: SpeechProblemProps): SpeechProblem {
  const { speech } = useServices();
  const download = useServiceMutation(() => speech.downloadOfflineModel());
  const settingsAction = useOpenSettingsAction(onRetry);
  const retryAction = { label: getString('common.retry'), onPress: onRetry };
  const downloadAction = {
    label: getString('speech.download'),
    isBusy: download.isPending,
    onPress: () => download.mutate(undefined, { onSuccess: (result) => result === 'installed' && onRetry() }),
  };
  const actionsByProblem = {
    'no-speech': [retryAction],
    'permission-denied': [settingsAction, retryAction],
    'service-disabled': [settingsAction, retryAction],
    'model-missing': [downloadAction],
    'download-pending': [retryAction],
    'download-failed': [downloadAction],
    unsupported: [],
    failed: [retryAction],
  };
  const recordingProblem = status === 'transcribed' ? 'no-speech' : status;
  const problem =
    download.data && download.data !== 'installed' ? (`download-${download.data}` as const) : recordingProblem;
  return {
    title: getString(`speech.problem.${problem}.title`),
    message: getString(`speech.problem.${problem}.message`),
    actions: [...actionsByProblem[problem], { label: getString('speech.typeInstead'), onPress: onType }],
  };
}
