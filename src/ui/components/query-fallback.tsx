import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from './button';
import { Header } from './header';
import { Screen } from './screen';
import { StatusMessage } from './status-message';
import { getString } from '../../i18n/get-string';
import { useRefreshQueries } from '../state/queries';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'isError'>;
}

/** Replaces content whose query has no data. A pending local read renders nothing, because a spinner would flicker. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement | null {
  const refreshQueries = useRefreshQueries();
  if (!query.isError) return null;
  return (
    <StatusMessage
      icon="alert-circle-outline"
      title={getString('common.loadFailed.title')}
      message={getString('common.loadFailed.message')}
    >
      <Button variant="text" label={getString('common.retry')} onPress={() => void refreshQueries()} />
    </StatusMessage>
  );
}

/** Replaces a whole route whose query has no data. */
export function QueryFallbackScreen({ title, query }: QueryFallbackProps & { title: string }): ReactElement {
  return (
    <Screen header={<Header title={title} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
