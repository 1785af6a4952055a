import type { ReactElement } from 'react';

import { RuleOptions, type RuleEditorProps } from './rule-options';
import { Stepper } from './stepper';
import type { Recurrence } from '../../../domain/recurrence';
import { formatDate } from '../../../i18n/format-date';
import { getString } from '../../../i18n/get-string';
import { useFormatContext } from '../../../ui/state/queries';

interface RuleEndEditorProps extends RuleEditorProps {
  onOpenLastDay: () => void;
}

const END_MODES = ['unbounded', 'until', 'count'] as const;

type EndMode = (typeof END_MODES)[number];

const DEFAULT_COUNT = 10;

function getEndMode({ until, count }: Recurrence): EndMode {
  if (until !== null) return 'until';
  return count === null ? 'unbounded' : 'count';
}

export function RuleEndEditor({ recurrence, onChange, onOpenLastDay }: RuleEndEditorProps): ReactElement {
  const context = useFormatContext();
  const { until, count } = recurrence;

  function formatMode(mode: EndMode): string {
    if (mode !== 'until' || until === null) return getString(`review.repeat.endModes.${mode}`);
    return getString('review.repeat.until', { date: formatDate(until, context, 'short') });
  }

  function selectMode(mode: EndMode): void {
    if (mode === 'until') onOpenLastDay();
    else onChange({ ...recurrence, until: null, count: mode === 'count' ? (count ?? DEFAULT_COUNT) : null });
  }

  return (
    <>
      <RuleOptions
        label={getString('review.repeat.end')}
        values={END_MODES}
        selectedValues={[getEndMode(recurrence)]}
        formatValue={formatMode}
        onPress={selectMode}
      />
      {count !== null && (
        <Stepper
          value={count}
          valueText={getString('review.repeat.count', { count })}
          decrementLabel={getString('review.repeat.decreaseCount')}
          incrementLabel={getString('review.repeat.increaseCount')}
          onChange={(value) => onChange({ ...recurrence, count: value })}
        />
      )}
    </>
  );
}
