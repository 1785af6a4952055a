import type { ReactElement } from 'react';

import { SettingsForm } from './settings-form';
import { getString } from '../../i18n/get-string';
import { Header } from '../../ui/components/header';
import { QueryFallback } from '../../ui/components/query-fallback';
import { Screen } from '../../ui/components/screen';
import { useSettingsQuery } from '../../ui/state/queries';

export function SettingsScreen(): ReactElement {
  const settingsQuery = useSettingsQuery();
  return (
    <Screen header={<Header title={getString('settings.title')} />}>
      {settingsQuery.data ? <SettingsForm settings={settingsQuery.data} /> : <QueryFallback query={settingsQuery} />}
    </Screen>
  );
}
