import type { ReactElement } from 'react';

import { Button, type ButtonProps } from './button';
import { Header } from './header';
import { Screen } from './screen';
import { StatusMessage, type StatusMessageProps } from './status-message';

interface StatusScreenProps extends StatusMessageProps {
  /** The first action is the main one. */
  actions?: ButtonProps[];
}

/** A route that shows one result and its next steps. */
export function StatusScreen({ actions, ...messageProps }: StatusScreenProps): ReactElement {
  const footer = actions?.map((action, index) => (
    <Button key={action.label} variant={index === 0 ? 'filled' : 'text'} {...action} />
  ));
  return (
    <Screen header={<Header />} footer={footer}>
      <StatusMessage {...messageProps} />
    </Screen>
  );
}
