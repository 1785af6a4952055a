import type { PropsWithChildren, ReactElement } from 'react';

import type { BrowserDevice } from '../browser-device';

export interface DeviceProps {
  device: BrowserDevice;
}

export function PanelSection({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <section aria-label={title}>
      <h3>{title}</h3>
      {children}
    </section>
  );
}

export function ListSection({ title, children }: { title: string; children: ReactElement[] }): ReactElement {
  return <PanelSection title={title}>{children.length === 0 ? <p>None</p> : <ul>{children}</ul>}</PanelSection>;
}
