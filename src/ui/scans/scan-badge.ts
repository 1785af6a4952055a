import type { ScanSummary } from '../../domain/scan-summary';
import { getString } from '../../i18n/get-string';
import type { BadgeProps } from '../components/badge';

type ScanProgress = Pick<ScanSummary, 'status' | 'eventCount' | 'savedCount'>;

export function getScanBadge({ status, eventCount, savedCount }: ScanProgress): BadgeProps {
  switch (status) {
    case 'saved':
      return { label: getString('event.saved'), tone: 'success' };
    case 'partial':
      return { label: getString('scan.partial', { savedCount, eventCount }), tone: 'warning' };
    case 'review':
      return { label: getString('event.unsaved'), tone: 'warning' };
    case 'processing':
      return { label: getString('scan.unfinished'), tone: 'warning' };
    case 'empty':
      return { label: getString('scan.empty'), tone: 'neutral' };
  }
}
