import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { Correction } from './correction';
import { listTextCorrections } from './text-corrections';
import { listEndCorrections, listStartCorrections } from './timing-corrections';
import { useApplyCorrection } from './use-apply-correction';
import { isDraftValid } from '../../../domain/draft-validation';
import type { EventDraft } from '../../../domain/event-draft';
import type { DraftField } from '../../../domain/field-evidence';
import type { FormatContext } from '../../../i18n/format-context';
import { formatTime } from '../../../i18n/format-date';
import { getString } from '../../../i18n/get-string';
import { Chip } from '../../../ui/components/chip';
import { useFormatContext } from '../../../ui/state/queries';
import { SPACING } from '../../../ui/theme';
import { useDraftsValue, useReview } from '../state/review-context';

interface CorrectionChipsProps {
  draft: EventDraft;
  field: DraftField;
  isFocused: boolean;
}

function listCorrections(
  { draft, field, isFocused }: CorrectionChipsProps,
  original: EventDraft,
  timeZone: string,
): Correction[] {
  if (draft === original || field === 'recurrence' || field === 'reminderMinutes' || !isDraftValid(draft)) return [];
  // Matching a start converts the zone of every draft, which a keystroke in another field must not repeat.
  if (field === 'start') return isFocused ? listStartCorrections(original, draft, timeZone) : [];
  return field === 'end' ? listEndCorrections(original, draft) : listTextCorrections(field, original, draft);
}

function formatCorrection(correction: Correction, count: number, context: FormatContext): string {
  const formatValue = (value: string): string => getString('review.corrections.value', { count, value });
  switch (correction.kind) {
    case 'year':
      return formatValue(correction.year);
    case 'time':
      return formatValue(formatTime(`${context.today}T${correction.time}`, context));
    case 'meridiem':
      return formatValue(getString(`time.${correction.meridiem}`));
    default:
      return getString(`review.corrections.${correction.kind}`, { count });
  }
}

/** After an edit of `field`, offers to repeat it on the other cards that have the same extraction error. */
export function CorrectionChips(fieldProps: CorrectionChipsProps): ReactElement | null {
  const { draft } = fieldProps;
  const { storedDrafts, pendingSave } = useReview();
  const context = useFormatContext();
  const applyCorrection = useApplyCorrection();
  const [original, setOriginal] = useState(draft);
  const corrections = listCorrections(fieldProps, original, context.timeZone);
  const otherDrafts = corrections.length > 0 ? storedDrafts.filter(({ id }) => id !== draft.id) : [];
  const counts = useDraftsValue(
    otherDrafts,
    useShallow((drafts) => corrections.map(({ getChanges }) => drafts.filter(getChanges).length)),
  );

  function repeatCorrection(correction: Correction): void {
    applyCorrection(correction, otherDrafts, () => setOriginal(original));
    // A further edit of this card is compared with the value that the others have now.
    setOriginal({ ...original, ...correction.getChanges({ ...original, evidence: draft.evidence }) });
  }

  // When every start has the same time, the time and the meridiem describe the same change.
  const chips = corrections.flatMap((correction, index) => {
    const count = counts[index] ?? 0;
    if (count === 0 || (correction.kind === 'meridiem' && count === counts[index - 1])) return [];
    return (
      <Chip
        key={correction.kind}
        icon="checkbox-multiple-marked-outline"
        label={formatCorrection(correction, count, context)}
        isDisabled={pendingSave !== null}
        onPress={() => repeatCorrection(correction)}
      />
    );
  });
  return chips.length > 0 ? <View style={styles.chips}>{chips}</View> : null;
}

const styles = StyleSheet.create({
  chips: { alignItems: 'flex-end', paddingHorizontal: SPACING.large, paddingBottom: SPACING.extraSmall },
});
