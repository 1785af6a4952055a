import type { ReactElement } from 'react';

import { ImportReport } from './import-report';
import { ProgressScreen } from './progress-screen';
import { RejectedInput } from './rejected-input';
import { isScanProblem } from './scan-problem';
import { ScanStep } from './scan-step';
import { useImport } from './use-import';
import { MAX_IMAGES_PER_IMPORT } from '../../domain/limits';
import { getString } from '../../i18n/get-string';
import type { ImportItemResult, ImportResult, ScanInput } from '../../services/scans/scan-service';
import { StatusScreen } from '../../ui/components/status-screen';
import { useShowSnackbar } from '../../ui/snackbar';
import type { ScreenProps } from '../routes';
import { openNextQueuedScan } from '../scan-queue';

interface ImportStepProps extends Pick<ScreenProps<'Processing'>, 'navigation'> {
  inputs: ScanInput[];
}

function listImportedScanIds(items: ImportItemResult[]): string[] {
  return items.flatMap(({ scanId, result }) => (scanId === null || isScanProblem(result) ? [] : [scanId]));
}

function formatProgress(completedCount: number, totalCount: number): string {
  if (totalCount === 1) return getString('processing.readingPhoto');
  return getString('processing.readingPhotos', { position: Math.min(completedCount + 1, totalCount), totalCount });
}

/** Only Cancel aborts the import. After any other exit it continues, and its scans appear in the history. */
export function ImportStep({ navigation, inputs }: ImportStepProps): ReactElement {
  const showSnackbar = useShowSnackbar();
  const { result, completedCount, cancelImport, retryImport } = useImport(inputs, handleResult);
  const totalCount = inputs.length;

  function openImportedScans(items: ImportItemResult[]): void {
    if (!openNextQueuedScan(navigation, listImportedScanIds(items))) navigation.goBack();
  }

  function handleResult(importResult: ImportResult): void {
    if (importResult.status === 'too-many-images') return;
    const importedCount = listImportedScanIds(importResult.items).length;
    if (!navigation.isFocused()) {
      showSnackbar({ message: getString('processing.imported', { importedCount, totalCount }) });
    } else if (importResult.status === 'cancelled') {
      showSnackbar({ message: getString('processing.cancelled', { count: importedCount }) });
      navigation.goBack();
    } else if (totalCount > 1 && importedCount === totalCount) {
      openImportedScans(importResult.items);
    }
  }

  if (result?.status === 'too-many-images') {
    const counts = { imageCount: result.imageCount, maxCount: MAX_IMAGES_PER_IMPORT };
    return (
      <StatusScreen
        icon="image-multiple-outline"
        title={getString('processing.tooManyImages.title')}
        message={getString('processing.tooManyImages.message', counts)}
        actions={[{ label: getString('processing.chooseAgain'), onPress: () => navigation.replace('CaptureSource') }]}
      />
    );
  }
  const items = result?.status === 'completed' ? result.items : [];
  const [item] = items;
  if (item === undefined) {
    // A single text is extracted at once, and cancelling would discard it.
    if (totalCount === 1 && inputs[0]?.source !== 'photo') return <ProgressScreen />;
    return <ProgressScreen title={formatProgress(completedCount, totalCount)} onCancel={cancelImport} />;
  }
  if (totalCount > 1) return <ImportReport inputs={inputs} items={items} onContinue={() => openImportedScans(items)} />;
  if (item.scanId === null) {
    return <RejectedInput navigation={navigation} input={inputs[0]} problem={item.result} onRetry={retryImport} />;
  }
  return <ScanStep navigation={navigation} scanId={item.scanId} initialResult={item.result} />;
}
