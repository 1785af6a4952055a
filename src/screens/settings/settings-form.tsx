import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';

import { DefaultCalendarRow } from './default-calendar-row';
import { SettingRow } from './setting-row';
import type { Settings } from '../../domain/settings';
import { formatReminder } from '../../i18n/format-reminder';
import { translate } from '../../i18n/translate';
import { Button } from '../../ui/components/button';
import { Row } from '../../ui/components/row';
import { screenStyles } from '../../ui/components/screen';
import { SectionHeading } from '../../ui/components/section-heading';
import { RowGroup } from '../../ui/components/surface';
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
    ? translate('settings.hours', { count: hours })
    : translate('settings.minutes', { count: minutes });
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
      <SectionHeading title={translate('settings.newEvents')} />
      <RowGroup>
        <DefaultCalendarRow onSelect={(defaultCalendarId) => updateSettings({ defaultCalendarId })} />
        <SettingRow
          icon="clock-outline"
          title={translate('settings.duration')}
          subtitle={formatDuration(defaultDurationMinutes)}
          onPress={() => setVisibleDialog('duration')}
        />
        <SettingRow
          icon="bell-outline"
          title={translate('settings.reminder')}
          subtitle={formatReminder(defaultReminderMinutes)}
          onPress={() => setVisibleDialog('reminder')}
        />
        {rosterName !== null && (
          <Row
            icon="account-outline"
            title={translate('settings.rosterName')}
            subtitle={rosterName}
            trailing={
              <Button
                variant="text"
                label={translate('settings.forget')}
                accessibilityLabel={translate('settings.forgetName', { name: rosterName })}
                onPress={() => updateSettings({ rosterName: null })}
              />
            }
          />
        )}
      </RowGroup>
      <RowGroup>
        <Row
          icon="shield-check-outline"
          title={translate('settings.privacyTitle')}
          subtitle={translate('settings.privacy')}
        />
      </RowGroup>
      {visibleDialog === 'duration' && (
        <ChoiceDialog
          title={translate('settings.duration')}
          message={translate('settings.durationHint')}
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
