import type { ReactElement } from 'react';

import { ImportStep } from './import-step';
import { ScanStep } from './scan-step';
import type { ScreenProps } from '../routes';

/** Every exit replaces or pops this route, so Back never returns to it. */
export function ProcessingScreen({ navigation, route: { params } }: ScreenProps<'Processing'>): ReactElement {
  return 'inputs' in params ? (
    <ImportStep navigation={navigation} {...params} />
  ) : (
    <ScanStep navigation={navigation} {...params} />
  );
}
