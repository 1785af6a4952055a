import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CaptureButtons } from './capture-buttons';
import { ScanList } from './scan-list';
import { SearchField } from './search-field';
import { getString } from '../../i18n/get-string';
import { Chip } from '../../ui/components/chip';
import { IconButton } from '../../ui/components/icon-button';
import { Screen } from '../../ui/components/screen';
import { Text } from '../../ui/components/text';
import { useServices } from '../../ui/state/services-context';
import { SPACING } from '../../ui/theme';
import type { ScreenProps } from '../routes';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { scans } = useServices();
  const [query, setQuery] = useState('');
  const [isUnsavedOnly, setIsUnsavedOnly] = useState(false);
  const { data: hasUnsavedScans } = useQuery({ queryKey: ['hasUnsavedScans'], queryFn: () => scans.hasUnsavedScans() });

  const header = (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.titleAndFilter}>
          <Text role="heading" variant="display">
            {getString('home.title')}
          </Text>
          {(hasUnsavedScans || isUnsavedOnly) && (
            <Chip
              label={getString('home.unsavedOnly')}
              isSelected={isUnsavedOnly}
              onPress={() => setIsUnsavedOnly(!isUnsavedOnly)}
            />
          )}
        </View>
        <IconButton
          icon="cog-outline"
          label={getString('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <SearchField query={query} onChangeQuery={setQuery} />
    </View>
  );

  return (
    <Screen header={header} footer={<CaptureButtons navigation={navigation} />}>
      <ScanList query={query.trim()} isUnsavedOnly={isUnsavedOnly} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.small, padding: SPACING.large, paddingBottom: SPACING.medium },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.extraSmall, paddingStart: SPACING.extraSmall },
  titleAndFilter: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
