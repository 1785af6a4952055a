import { type ReactElement, useEffect, useState } from 'react';

import { ImportReport } from './import-report';
import { ProgressScreen } from './progress-screen';
import { RejectedInput } from './rejected-input';
import { isScanProblem } from './scan-problem';
import { ScanStep } from './scan-step';
import { MAX_IMAGES_PER_IMPORT } from '../../domain/limits';
import { translate } from '../../i18n/translate';
import type { ImportItemResult, ImportResult, ScanInput } from '../../services/scans/scan-service';
import { StatusScreen } from '../../ui/components/status-screen';
import { useShowSnackbar } from '../../ui/snackbar';
import { useServices } from '../../ui/state/services-context';
import { useServiceMutation } from '../../ui/state/use-service-mutation';
import type { ScreenProps } from '../routes';
import { openNextQueuedScan } from '../scan-queue';

interface ImportStepProps extends Pick<ScreenProps<'Processing'>, 'navigation'> {
  inputs: ScanInput[];
}

function listImportedScanIds(items: ImportItemResult[]): string[] {
  return items.flatMap(({ scanId, result }) => (scanId === null || isScanProblem(result) ? [] : [scanId]));
}

/** Only Cancel aborts the import. After any other exit it continues, and its scans appear in the history. */
export function ImportStep({ navigation, inputs }: ImportStepProps): ReactElement {
  const { scans } = useServices();
  const showSnackbar = useShowSnackbar();
  const [abortController] = useState(() => new AbortController());
  const [completedCount, setCompletedCount] = useState(0);
  const totalCount = inputs.length;

  function openImportedScans(items: ImportItemResult[]): void {
    if (!openNextQueuedScan(navigation, listImportedScanIds(items))) navigation.goBack();
  }

  function handleResult(result: ImportResult): void {
    if (result.status === 'too-many-images') return;
    const importedCount = listImportedScanIds(result.items).length;
    if (!navigation.isFocused()) {
      showSnackbar({ message: translate('processing.imported', { importedCount, totalCount }) });
    } else if (result.status === 'cancelled') {
      showSnackbar({ message: translate('processing.cancelled', { count: importedCount }) });
      navigation.goBack();
    } else if (totalCount > 1 && importedCount === totalCount) {
      openImportedScans(result.items);
    }
  }

  const {
    mutate: importInputs,
    data: result,
    isError,
  } = useServiceMutation(
    () =>
      scans.importScans(inputs, { onProgress: (count) => setCompletedCount(count), signal: abortController.signal }),
    handleResult,
  );
  useEffect(() => importInputs(), [importInputs]);

  if (result?.status === 'too-many-images') {
    return (
      <StatusScreen
        icon="image-multiple-outline"
        title={translate('processing.tooManyImages.title')}
        message={translate('processing.tooManyImages.message', {
          imageCount: result.imageCount,
          maxCount: MAX_IMAGES_PER_IMPORT,
        })}
        actions={[{ label: translate('processing.chooseAgain'), onPress: () => navigation.replace('CaptureSource') }]}
      />
    );
  }
  const items = result?.status === 'completed' ? result.items : [];
  if (items.length > 1)
    return <ImportReport inputs={inputs} items={items} onContinue={() => openImportedScans(items)} />;
  const [item] = items;
  if (item?.scanId) return <ScanStep navigation={navigation} scanId={item.scanId} initialResult={item.result} />;
  if (item?.scanId === null || isError) {
    const problem = item?.scanId === null ? item.result : ({ status: 'storage-failed' } as const);
    return <RejectedInput navigation={navigation} input={inputs[0]} problem={problem} onRetry={importInputs} />;
  }
  // Text is extracted at once, and cancelling would discard it.
  if (inputs.every(({ source }) => source !== 'photo')) return <ProgressScreen />;
  const position = Math.min(completedCount + 1, totalCount);
  return (
    <ProgressScreen
      title={
        totalCount === 1
          ? translate('processing.readingPhoto')
          : translate('processing.readingPhotos', { position, totalCount })
      }
      onCancel={() => abortController.abort()}
    />
  );
}
