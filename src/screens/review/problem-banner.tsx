import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReview, useReviewState } from './state/review-context';
import { formatSaveFailure } from './state/save-outcome';
import type { SaveMutation, SaveRequest } from './state/use-save-mutation';
import { getString } from '../../i18n/get-string';
import { Banner } from '../../ui/components/banner';
import { CalendarAccessBanner } from '../../ui/events/calendar-access-banner';
import { useCalendarAccessQuery } from '../../ui/state/queries';
import { SPACING } from '../../ui/theme';

interface ProblemBannerProps {
  saveMutation: SaveMutation;
  /** Called when the banner appears and after each save that it outlasts. */
  onShow: () => void;
}

/** Returns `request` without the drafts that were saved or removed since, or `null` when none is left. */
function getRetryRequest(request: SaveRequest, remainingIds: string[]): SaveRequest | null {
  if (request.kind !== 'batch') return remainingIds.includes(request.draftId) ? request : null;
  const draftIds = request.draftIds.filter((draftId) => remainingIds.includes(draftId));
  return draftIds.length > 0 ? { kind: 'batch', draftIds } : null;
}

function useBanner({ data: outcome, variables: request }: SaveMutation): ReactElement | null {
  const { store, storedDrafts, saveDrafts } = useReview();
  const hasWriteFailed = useReviewState((state) => state.hasWriteFailed);
  const permission = useCalendarAccessQuery().data?.permission;
  const label = getString('common.retry');

  if (hasWriteFailed) {
    const retryWrites = (): void => void store.getState().flushWrites();
    return <Banner message={getString('review.writeFailure.message')} actions={[{ label, onPress: retryWrites }]} />;
  }
  // Dismissing Android's prompt refuses a save and leaves the permission undetermined.
  if (permission === 'denied' || (permission !== 'granted' && outcome?.status === 'permission-denied')) {
    return <CalendarAccessBanner />;
  }
  const message = formatSaveFailure(outcome);
  const retryRequest =
    request &&
    getRetryRequest(
      request,
      storedDrafts.map(({ id }) => id),
    );
  if (message === null || !retryRequest) return null;
  if (outcome?.status === 'read-only') return <Banner message={message} />;
  return <Banner message={message} actions={[{ label, onPress: () => saveDrafts(retryRequest) }]} />;
}

/** Shows the first problem that prevents saving: a failed write, denied calendar access, or a failed save. */
export function ProblemBanner({ saveMutation, onShow }: ProblemBannerProps): ReactElement | null {
  const banner = useBanner(saveMutation);
  // The key remounts the banner after a refused save, which announces it again.
  return (
    banner && (
      <View key={saveMutation.submittedAt} onLayout={onShow} style={styles.banner}>
        {banner}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.large, paddingBottom: SPACING.small },
});
