import type { ReactElement } from 'react';

import { getString } from '../../i18n/get-string';
import { Banner } from '../components/banner';
import { useOpenSettingsAction } from '../state/use-open-settings-action';

/** Explains that a denied calendar permission blocks saving, editing and deleting. */
export function CalendarAccessBanner(): ReactElement {
  const openSettingsAction = useOpenSettingsAction();
  return <Banner message={getString('event.calendarDenied')} actions={[openSettingsAction]} />;
}
