import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ScanSummary, SearchSnippet } from '../../domain/scan-summary';
import { formatScanDate } from '../../i18n/format-date';
import { formatEventTitle, joinCaptionParts } from '../../i18n/format-event';
import { getString } from '../../i18n/get-string';
import { Badge } from '../../ui/components/badge';
import { Text } from '../../ui/components/text';
import { Touchable } from '../../ui/components/touchable';
import { WrappingRow } from '../../ui/components/wrapping-row';
import { getScanBadge } from '../../ui/scans/scan-badge';
import { ScanThumbnail } from '../../ui/scans/scan-thumbnail';
import { useFormatContext } from '../../ui/state/queries';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import type { ScreenProps } from '../routes';

interface ScanRowProps {
  scan: ScanSummary;
  isLast: boolean;
}

function Snippet({ before, match, after }: SearchSnippet): ReactElement {
  const colors = useColors();
  return (
    <Text variant="caption" color="secondaryText">
      {before}
      <Text
        testID="search-match"
        variant="captionStrong"
        color="primary"
        style={{ backgroundColor: colors.primaryContainer }}
      >
        {match}
      </Text>
      {after}
    </Text>
  );
}

export const ScanRow = memo(function ScanRow({ scan, isLast }: ScanRowProps): ReactElement {
  const colors = useColors();
  const formatContext = useFormatContext();
  const navigation = useNavigation<ScreenProps<'Home'>['navigation']>();
  const { eventCount, snippet } = scan;
  const title = eventCount > 0 ? formatEventTitle(scan.firstEventTitle ?? '') : getString(`scan.source.${scan.source}`);
  const caption = joinCaptionParts([
    eventCount > 0 ? getString('event.count', { count: eventCount }) : null,
    formatScanDate(scan.createdAt, formatContext),
  ]);
  const badge = getScanBadge(scan);
  const snippetText = snippet && snippet.before + snippet.match + snippet.after;
  return (
    <Touchable
      testID="scan-row"
      aria-label={[title, caption, badge.label, snippetText].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ScanDetail', { scanId: scan.id })}
      style={[styles.row, isLast && styles.lastRow, { backgroundColor: colors.surface, borderColor: colors.divider }]}
    >
      <WrappingRow leading={<ScanThumbnail scan={scan} />} trailing={<Badge {...badge} />}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="secondaryText">
          {caption}
        </Text>
      </WrappingRow>
      {snippet && <Snippet {...snippet} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACING.small, padding: SPACING.medium, borderBottomWidth: 1 },
  lastRow: { borderBottomWidth: 0, borderBottomLeftRadius: RADIUS.surface, borderBottomRightRadius: RADIUS.surface },
});
