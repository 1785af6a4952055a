import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { Banner } from '../components/banner';
import { useOpenSettingsAction } from '../state/use-open-settings-action';

/** Explains that a denied calendar permission blocks saving, editing and deleting. */
export function CalendarAccessBanner(): ReactElement {
  const openSettingsAction = useOpenSettingsAction();
  return <Banner message={translate('event.calendarDenied')} actions={[openSettingsAction]} />;
}
