import { getString } from '../../../i18n/get-string';
import type { SaveAllReport, SaveAllResult, SaveResult } from '../../../services/sync/sync-service';

/** `write-failed`: an edit is not persisted, so the calendar would have received outdated values. */
export type SaveOutcome = SaveResult | SaveAllResult | { status: 'write-failed' };

export function formatSaveReport(report: SaveAllReport): string {
  const { savedCount, failedCount, duplicateCount, invalidCount, pastReminderCount, deferredCount } = report;
  return [
    getString('review.results.report', { savedCount, failedCount }),
    duplicateCount > 0 && getString('review.results.duplicates', { count: duplicateCount }),
    invalidCount > 0 && getString('review.results.invalid', { count: invalidCount }),
    pastReminderCount > 0 && getString('review.results.pastReminders', { count: pastReminderCount }),
    deferredCount > 0 && getString('review.results.deferred', { count: deferredCount }),
  ]
    .filter(Boolean)
    .join('. ');
}

/** Returns `null` unless a save was attempted and did not finish. */
export function formatSaveFailure(outcome: SaveOutcome | undefined): string | null {
  switch (outcome?.status) {
    case 'failed':
    case 'invalid':
      return getString('review.results.saveFailed');
    case 'read-only':
      return getString('review.results.readOnly');
    case 'deferred':
      return getString('review.results.saveDeferred');
    case 'completed':
      return outcome.failedCount + outcome.deferredCount > 0 ? formatSaveReport(outcome) : null;
    default:
      return null;
  }
}
