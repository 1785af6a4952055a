import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';

import { DefaultCalendarRow } from './default-calendar-row';
import { SettingRow } from './setting-row';
import type { Settings } from '../../domain/settings';
import { formatReminder } from '../../i18n/format-reminder';
import { getString } from '../../i18n/get-string';
import { Button } from '../../ui/components/button';
import { Row } from '../../ui/components/row';
import { RowGroup } from '../../ui/components/row-group';
import { screenStyles } from '../../ui/components/screen';
import { SectionHeading } from '../../ui/components/section-heading';
import { ChoiceDialog } from '../../ui/dialogs/choice-dialog';
import { ReminderDialog } from '../../ui/dialogs/reminder-dialog';
import { CalendarAccessBanner } from '../../ui/events/calendar-access-banner';
import { useCalendarAccessQuery } from '../../ui/state/queries';
import { useServices } from '../../ui/state/services-context';
import { useServiceMutation } from '../../ui/state/use-service-mutation';

const DURATION_CHOICES = [15, 30, 45, 60, 90, 120, 180, 240];
const MINUTES_PER_HOUR = 60;

function formatDuration(minutes: number): string {
  const hours = minutes / MINUTES_PER_HOUR;
  return Number.isInteger(hours)
    ? getString('settings.hours', { count: hours })
    : getString('settings.minutes', { count: minutes });
}

export function SettingsForm({ settings }: { settings: Settings }): ReactElement {
  const { defaultDurationMinutes, defaultReminderMinutes, rosterName } = settings;
  const { data: calendarAccess } = useCalendarAccessQuery();
  const { mutate: updateSettings } = useServiceMutation(useServices().settings.updateSettings);
  const [visibleDialog, setVisibleDialog] = useState<'duration' | 'reminder' | null>(null);
  const closeDialog = (): void => setVisibleDialog(null);
  return (
    <ScrollView contentContainerStyle={screenStyles.content}>
      {calendarAccess?.permission === 'denied' && <CalendarAccessBanner />}
      <SectionHeading title={getString('settings.newEvents')} />
      <RowGroup>
        <DefaultCalendarRow onSelect={(defaultCalendarId) => updateSettings({ defaultCalendarId })} />
        <SettingRow
          icon="clock-outline"
          title={getString('settings.duration')}
          subtitle={formatDuration(defaultDurationMinutes)}
          onPress={() => setVisibleDialog('duration')}
        />
        <SettingRow
          icon="bell-outline"
          title={getString('settings.reminder')}
          subtitle={formatReminder(defaultReminderMinutes)}
          onPress={() => setVisibleDialog('reminder')}
        />
        {rosterName !== null && (
          <Row
            icon="account-outline"
            title={getString('settings.rosterName')}
            subtitle={rosterName}
            trailing={
              <Button
                variant="text"
                label={getString('settings.forget')}
                accessibilityLabel={getString('settings.forgetName', { name: rosterName })}
                onPress={() => updateSettings({ rosterName: null })}
              />
            }
          />
        )}
      </RowGroup>
      <RowGroup>
        <Row
          icon="shield-check-outline"
          title={getString('settings.privacyTitle')}
          subtitle={getString('settings.privacy')}
        />
      </RowGroup>
      {visibleDialog === 'duration' && (
        <ChoiceDialog
          title={getString('settings.duration')}
          message={getString('settings.durationHint')}
          choices={DURATION_CHOICES.map((value) => ({ value, label: formatDuration(value) }))}
          selectedValue={defaultDurationMinutes}
          onSelect={(minutes) => updateSettings({ defaultDurationMinutes: minutes })}
          onDismiss={closeDialog}
        />
      )}
      {visibleDialog === 'reminder' && (
        <ReminderDialog
          selectedValue={defaultReminderMinutes}
          onSelect={(minutes) => updateSettings({ defaultReminderMinutes: minutes })}
          onDismiss={closeDialog}
        />
      )}
    </ScrollView>
  );
}
