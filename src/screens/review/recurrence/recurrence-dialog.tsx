import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MonthlyDaysEditor, WeekdaysEditor } from './rule-days-editor';
import { RuleEndEditor } from './rule-end-editor';
import { RuleOptions, type RuleEditorProps } from './rule-options';
import { RuleSummary } from './rule-summary';
import { Stepper } from './stepper';
import { changeFrequency, changeLastDay, resolveImplicitDays } from '../../../domain/edits/recurrence-edits';
import { getStartDate } from '../../../domain/event-timing';
import type { EventSchedule, Recurrence } from '../../../domain/recurrence';
import { getString } from '../../../i18n/get-string';
import { Button } from '../../../ui/components/button';
import { screenStyles } from '../../../ui/components/screen';
import { Surface } from '../../../ui/components/surface';
import { SPACING } from '../../../ui/theme';
import { FullScreenDialog } from '../dialogs/full-screen-dialog';
import { LastDayDialog } from '../dialogs/last-day-dialog';

interface RecurrenceDialogProps {
  schedule: EventSchedule;
  /** Called for every edit; the dialog has no pending state. */
  onChange: (changes: Partial<EventSchedule>) => void;
  onDismiss: () => void;
}

const FREQUENCIES = ['never', 'daily', 'weekly', 'monthly', 'yearly'] as const;

function RulePatternEditor(editorProps: RuleEditorProps): ReactElement {
  const { recurrence, onChange } = editorProps;
  const { frequency, interval } = recurrence;
  return (
    <>
      <Stepper
        value={interval}
        valueText={getString(`recurrence.${frequency}`, { count: interval })}
        decrementLabel={getString('review.repeat.decreaseInterval')}
        incrementLabel={getString('review.repeat.increaseInterval')}
        onChange={(value) => onChange({ ...recurrence, interval: value })}
      />
      {frequency === 'weekly' && <WeekdaysEditor {...editorProps} />}
      {frequency === 'monthly' && <MonthlyDaysEditor {...editorProps} />}
    </>
  );
}

export function RecurrenceDialog({ schedule, onChange, onDismiss }: RecurrenceDialogProps): ReactElement {
  const [initialTiming] = useState({ start: schedule.start, end: schedule.end, allDay: schedule.allDay });
  const [isLastDayDialogOpen, setIsLastDayDialogOpen] = useState(false);
  const startDate = getStartDate(initialTiming, schedule.timeZone);
  const recurrence = schedule.recurrence && resolveImplicitDays(schedule.recurrence, startDate);

  /** A rule moves the start forward to its first occurrence. Restoring the start keeps such moves from adding up. */
  function changeRule(rule: Recurrence | null): void {
    onChange({ ...(schedule.start !== initialTiming.start && initialTiming), recurrence: rule });
  }

  function selectFrequency(frequency: (typeof FREQUENCIES)[number]): void {
    if (frequency === recurrence?.frequency) return;
    changeRule(frequency === 'never' ? null : changeFrequency(recurrence, frequency, startDate));
  }

  const editorProps = recurrence && { recurrence, startDate, onChange: changeRule };
  return (
    <>
      <FullScreenDialog
        title={getString('review.fields.recurrence')}
        footer={<Button label={getString('common.done')} onPress={onDismiss} />}
        onDismiss={onDismiss}
      >
        <View aria-hidden={isLastDayDialogOpen} style={styles.content}>
          <ScrollView contentContainerStyle={screenStyles.content}>
            <Surface style={styles.editors}>
              <RuleOptions
                label={getString('review.repeat.frequency')}
                values={FREQUENCIES}
                selectedValues={[recurrence?.frequency ?? 'never']}
                formatValue={(frequency) => getString(`review.repeat.frequencies.${frequency}`)}
                onPress={selectFrequency}
              />
              {editorProps && <RulePatternEditor {...editorProps} />}
              {editorProps && <RuleEndEditor {...editorProps} onOpenLastDay={() => setIsLastDayDialogOpen(true)} />}
            </Surface>
            <RuleSummary schedule={schedule} />
          </ScrollView>
        </View>
      </FullScreenDialog>
      {recurrence && isLastDayDialogOpen && (
        <LastDayDialog
          schedules={[schedule]}
          onSelect={(lastDay) => changeRule(changeLastDay(recurrence, lastDay))}
          onDismiss={() => setIsLastDayDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  editors: { gap: SPACING.medium, padding: SPACING.large },
});
