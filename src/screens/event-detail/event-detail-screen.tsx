import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { EventActions } from './event-actions';
import { EventFields } from './event-fields';
import { EventHeading } from './event-heading';
import { LocationCard } from './location-card';
import { isInCalendar } from '../../domain/event-draft';
import { getString } from '../../i18n/get-string';
import { Banner } from '../../ui/components/banner';
import { Button } from '../../ui/components/button';
import { Header } from '../../ui/components/header';
import { QueryFallbackScreen } from '../../ui/components/query-fallback';
import { Screen, screenStyles } from '../../ui/components/screen';
import { StatusScreen } from '../../ui/components/status-screen';
import { CalendarAccessBanner } from '../../ui/events/calendar-access-banner';
import { useCalendarAccessQuery, useDraftQuery } from '../../ui/state/queries';
import type { ScreenProps } from '../routes';

export function EventDetailScreen({ navigation, route }: ScreenProps<'EventDetail'>): ReactElement {
  const draftQuery = useDraftQuery(route.params.draftId);
  const { data: calendarAccess } = useCalendarAccessQuery();
  const draft = draftQuery.data;
  const title = getString('eventDetail.title');
  if (draft === undefined) return <QueryFallbackScreen title={title} query={draftQuery} />;
  if (draft === null) {
    return (
      <StatusScreen
        icon="trash-can-outline"
        title={getString('eventDetail.missing.title')}
        message={getString('eventDetail.missing.message')}
      />
    );
  }

  const isCalendarBlocked = draft.status === 'saved' && calendarAccess?.permission === 'denied';
  const editProps = {
    isDisabled: isCalendarBlocked,
    onPress: () => navigation.navigate('Review', { scanId: draft.scanId, draftId: draft.id }),
  };
  const saveLabel = getString(draft.isRemovedFromCalendar ? 'eventDetail.addAgain' : 'eventDetail.reviewAndSave');
  return (
    <Screen
      header={
        <Header
          title={title}
          trailing={<Button variant="text" label={getString('eventDetail.edit')} {...editProps} />}
        />
      }
      footer={!isInCalendar(draft) && <Button label={saveLabel} {...editProps} />}
    >
      <ScrollView contentContainerStyle={screenStyles.content}>
        {isCalendarBlocked && <CalendarAccessBanner />}
        {draft.unsavedEdits !== null && !isCalendarBlocked && (
          <Banner
            message={getString('eventDetail.unsavedEdits')}
            actions={[{ label: getString('eventDetail.reviewChanges'), ...editProps }]}
          />
        )}
        <EventHeading draft={draft} />
        <LocationCard draft={draft} />
        <EventFields draft={draft} />
        <EventActions navigation={navigation} draft={draft} isCalendarBlocked={isCalendarBlocked} />
      </ScrollView>
    </Screen>
  );
}
