import type { ScanDetail } from '../../services/scans/scan-service';
import type { ScreenProps } from '../routes';

export interface ScanSectionProps extends ScanDetail, Pick<ScreenProps<'ScanDetail'>, 'navigation'> {
  /** The scan has saved events, and calendar permission is denied. */
  isCalendarBlocked: boolean;
}
