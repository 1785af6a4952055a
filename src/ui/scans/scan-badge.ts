import type { ScanSummary } from '../../domain/scan-summary';
import { translate } from '../../i18n/translate';
import type { BadgeProps } from '../components/badge';

type ScanProgress = Pick<ScanSummary, 'status' | 'eventCount' | 'savedCount'>;

export function getScanBadge({ status, eventCount, savedCount }: ScanProgress): BadgeProps {
  switch (status) {
    case 'saved':
      return { label: translate('event.saved'), tone: 'success' };
    case 'partial':
      return { label: translate('scan.partial', { savedCount, eventCount }), tone: 'warning' };
    case 'review':
      return { label: translate('event.unsaved'), tone: 'warning' };
    case 'processing':
      return { label: translate('scan.unfinished'), tone: 'warning' };
    case 'empty':
      return { label: translate('scan.empty'), tone: 'neutral' };
  }
}
