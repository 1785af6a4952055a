import type { ReactElement } from 'react';

import { describeProblem, type ScanProblem } from './scan-problem';
import { getString } from '../../i18n/get-string';
import type { ScanInput } from '../../services/scans/scan-service';
import { StatusScreen } from '../../ui/components/status-screen';
import { DiscardGuard } from '../../ui/dialogs/discard-guard';
import type { ScreenProps } from '../routes';

interface RejectedInputProps extends Pick<ScreenProps<'Processing'>, 'navigation'> {
  input: ScanInput | undefined;
  problem: ScanProblem;
  onRetry: () => void;
}

/** Reports an input that was not stored. Its text exists only in this route, so leaving asks first. */
export function RejectedInput({ navigation, input, problem, onRetry }: RejectedInputProps): ReactElement {
  const text = input?.source === 'photo' ? undefined : input?.text;
  const changeAction =
    text === undefined
      ? { label: getString('processing.chooseAnother'), onPress: () => navigation.replace('CaptureSource') }
      : {
          label: getString('processing.editText'),
          onPress: () => navigation.replace('TextEntry', { initialText: text }),
        };
  const retryAction = { label: getString('common.retry'), onPress: onRetry };
  return (
    <StatusScreen
      icon="alert-circle-outline"
      {...describeProblem(problem)}
      actions={problem.status === 'storage-failed' ? [retryAction, changeAction] : [changeAction]}
    >
      <DiscardGuard hasText={text !== undefined} />
    </StatusScreen>
  );
}
