import { MAX_DRAFTS_PER_SCAN, MAX_IMAGE_BYTES, MAX_TEXT_LENGTH } from '../../domain/limits';
import { getString } from '../../i18n/get-string';
import type { ImportItemResult } from '../../services/scans/scan-service';

export type ScanProblem = Exclude<ImportItemResult['result'], { status: 'processed' | 'person-required' }>;

const BYTES_PER_MEGABYTE = 1_000_000;

export function isScanProblem(result: ImportItemResult['result']): result is ScanProblem {
  return result.status !== 'processed' && result.status !== 'person-required';
}

function formatProblemMessage(problem: ScanProblem): string {
  switch (problem.status) {
    case 'too-many-events':
      return getString('processing.problem.too-many-events.message', {
        eventCount: problem.eventCount,
        maxCount: MAX_DRAFTS_PER_SCAN,
      });
    case 'text-too-long':
      return getString('processing.problem.text-too-long.message', {
        textLength: problem.textLength,
        maxLength: MAX_TEXT_LENGTH,
      });
    case 'image-too-large':
      return getString('processing.problem.image-too-large.message', {
        maxMegabytes: MAX_IMAGE_BYTES / BYTES_PER_MEGABYTE,
      });
    default:
      return getString(`processing.problem.${problem.status}.message`);
  }
}

export function describeProblem(problem: ScanProblem): { title: string; message: string } {
  return { title: getString(`processing.problem.${problem.status}.title`), message: formatProblemMessage(problem) };
}
