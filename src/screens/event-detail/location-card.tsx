import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type EventDraft, getNavigationDestination } from '../../domain/event-draft';
import { getString } from '../../i18n/get-string';
import { Button } from '../../ui/components/button';
import { Row } from '../../ui/components/row';
import { Surface } from '../../ui/components/surface';
import { useShowSnackbar } from '../../ui/snackbar';
import { useServices } from '../../ui/state/services-context';
import { useServiceMutation } from '../../ui/state/use-service-mutation';
import { SPACING } from '../../ui/theme';

export function LocationCard({ draft }: { draft: EventDraft }): ReactElement {
  const { appLauncher } = useServices().device;
  const showSnackbar = useShowSnackbar();
  const { mutate: openMaps } = useServiceMutation(appLauncher.openMaps, (result) => {
    if (result === 'unavailable') showSnackbar({ message: getString('eventDetail.mapsUnavailable') });
  });
  const destination = getNavigationDestination(draft);
  const [title, subtitle] = [draft.locationName, draft.address].filter((value) => value?.trim());
  return (
    <Surface>
      <Row icon="map-marker-outline" title={title ?? getString('eventDetail.noLocation')} subtitle={subtitle} />
      <Button
        icon="near-me"
        label={getString('eventDetail.navigate')}
        variant={destination !== null && draft.status === 'saved' ? 'filled' : 'tonal'}
        isCompact
        isDisabled={destination === null}
        onPress={() => destination !== null && openMaps(destination)}
        style={styles.button}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SPACING.large, marginBottom: SPACING.large },
});
