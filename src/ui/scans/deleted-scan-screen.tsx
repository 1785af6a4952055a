import type { ReactElement } from 'react';

import { getString } from '../../i18n/get-string';
import { StatusScreen } from '../components/status-screen';

/** Replaces a route whose scan no longer exists. */
export function DeletedScanScreen(): ReactElement {
  return (
    <StatusScreen
      icon="trash-can-outline"
      title={getString('scanDetail.missing.title')}
      message={getString('scanDetail.missing.message')}
    />
  );
}
