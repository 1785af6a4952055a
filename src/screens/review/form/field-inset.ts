import { useWindowDimensions } from 'react-native';

import { isTimingField } from '../../../domain/draft-flags';
import type { DraftField } from '../../../domain/field-evidence';
import { SPACING } from '../../../ui/theme';

/** Distance from the edge of the card to the text of a row that is led by an icon. */
export const FIELD_TEXT_INSET = SPACING.large + 24 + SPACING.medium;

/** Below this window width, at the default text size, a date and time fit on one line only without that inset. */
const MIN_INDENTED_WIDTH = 375;

/** Returns the distance from the edge of the card to the text of `field`. */
export function useFieldInset(field: DraftField): number {
  const { width, fontScale } = useWindowDimensions();
  const isIndented = isTimingField(field) ? width / fontScale >= MIN_INDENTED_WIDTH : field !== 'title';
  return isIndented ? FIELD_TEXT_INSET : SPACING.large;
}
