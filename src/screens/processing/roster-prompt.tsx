import type { ReactElement } from 'react';

import { getString } from '../../i18n/get-string';
import { Row } from '../../ui/components/row';
import { RowGroup } from '../../ui/components/row-group';
import { StatusScreen } from '../../ui/components/status-screen';

interface RosterPromptProps {
  personNames: string[];
  /** Receives `null` to keep every person's events. */
  onSelect: (personName: string | null) => void;
}

export function RosterPrompt({ personNames, onSelect }: RosterPromptProps): ReactElement {
  return (
    <StatusScreen
      icon="account-group-outline"
      title={getString('processing.roster.title')}
      message={getString('processing.roster.message')}
      actions={[{ variant: 'tonal', label: getString('processing.roster.everyone'), onPress: () => onSelect(null) }]}
    >
      <RowGroup>
        {personNames.map((personName) => (
          <Row key={personName} icon="account-outline" title={personName} onPress={() => onSelect(personName)} />
        ))}
      </RowGroup>
    </StatusScreen>
  );
}
