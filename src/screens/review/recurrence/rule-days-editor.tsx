import type { ReactElement } from 'react';

import { RuleOptions, type RuleEditorProps } from './rule-options';
import {
  changeMonthlyMode,
  getMonthlyMode,
  toggleRuleValue,
  type MonthlyMode,
} from '../../../domain/edits/recurrence-edits';
import { LAST_ORDINAL } from '../../../domain/recurrence';
import type { Weekday } from '../../../domain/time';
import { formatWeekday } from '../../../i18n/format-date';
import { getString } from '../../../i18n/get-string';
import { useFormatContext } from '../../../ui/state/queries';

const WEEKDAYS: Weekday[] = [1, 2, 3, 4, 5, 6, 7];
const WEEK_ORDINALS = [1, 2, 3, 4, LAST_ORDINAL];
const MONTH_DAYS = [...Array.from({ length: 31 }, (_value, index) => index + 1), LAST_ORDINAL];
const MONTHLY_MODES: MonthlyMode[] = ['month-days', 'week-ordinals'];

function formatMonthDay(monthDay: number): string {
  return monthDay === LAST_ORDINAL ? getString('review.repeat.last') : String(monthDay);
}

function formatWeekOrdinal(count: number): string {
  return count === LAST_ORDINAL
    ? getString('review.repeat.last')
    : getString('recurrence.position', { count, ordinal: true });
}

export function WeekdaysEditor({ recurrence, onChange }: RuleEditorProps): ReactElement {
  const context = useFormatContext();
  const firstIndex = WEEKDAYS.indexOf(context.firstWeekday);
  return (
    <RuleOptions
      label={getString('review.repeat.weekdays')}
      values={[...WEEKDAYS.slice(firstIndex), ...WEEKDAYS.slice(0, firstIndex)]}
      selectedValues={recurrence.weekdays}
      formatValue={(weekday) => formatWeekday(weekday, context, 'short')}
      onPress={(weekday) => onChange({ ...recurrence, weekdays: toggleRuleValue(recurrence.weekdays, weekday) })}
    />
  );
}

export function MonthlyDaysEditor(editorProps: RuleEditorProps): ReactElement {
  const { recurrence, startDate, onChange } = editorProps;
  const { monthDays, weekOrdinals } = recurrence;
  const currentMode = getMonthlyMode(recurrence);

  function selectMode(mode: MonthlyMode): void {
    if (mode !== currentMode) onChange(changeMonthlyMode(recurrence, mode, startDate));
  }

  return (
    <>
      <RuleOptions
        label={getString('review.repeat.monthlyMode')}
        values={MONTHLY_MODES}
        selectedValues={[currentMode]}
        formatValue={(mode) => getString(`review.repeat.monthlyModes.${mode}`)}
        onPress={selectMode}
      />
      {currentMode === 'month-days' ? (
        <RuleOptions
          label={getString('review.repeat.monthDays')}
          values={MONTH_DAYS}
          selectedValues={monthDays}
          formatValue={formatMonthDay}
          onPress={(monthDay) => onChange({ ...recurrence, monthDays: toggleRuleValue(monthDays, monthDay) })}
        />
      ) : (
        <>
          <RuleOptions
            label={getString('review.repeat.weekOrdinals')}
            values={WEEK_ORDINALS}
            selectedValues={weekOrdinals}
            formatValue={formatWeekOrdinal}
            onPress={(ordinal) => onChange({ ...recurrence, weekOrdinals: toggleRuleValue(weekOrdinals, ordinal) })}
          />
          <WeekdaysEditor {...editorProps} />
        </>
      )}
    </>
  );
}
