import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldFrame, type FieldProps } from './field-frame';
import { useFieldInset } from './field-inset';
import { useBoundSuggestions } from './use-bound-suggestions';
import { useFieldActions } from './use-field-actions';
import { isFieldFlagged } from '../../../domain/draft-flags';
import { changeBound, getLocalBound, type TimingBound } from '../../../domain/edits/timing-edits';
import type { SourceSpan, TextLine } from '../../../domain/source-document';
import { formatDate, formatTime, isCurrentYear } from '../../../i18n/format-date';
import { formatStatedTime } from '../../../i18n/format-event';
import { getString } from '../../../i18n/get-string';
import { Text } from '../../../ui/components/text';
import { Touchable } from '../../../ui/components/touchable';
import { useFormatContext } from '../../../ui/state/queries';
import { SPACING, useColors } from '../../../ui/theme';
import { DateDialog } from '../dialogs/date-dialog';
import { TimeDialog } from '../dialogs/time-dialog';
import { useReview } from '../state/review-context';

interface BoundFieldProps extends FieldProps {
  bound: TimingBound;
}

type BoundPart = 'date' | 'time';

/** A picker covers the source panel, so it quotes the text that the panel highlights. */
function quoteSpans(lines: TextLine[], spans: SourceSpan[]): string | undefined {
  const text = spans.map(({ lineIndex, start, end }) => lines[lineIndex]?.text.slice(start, end)).join(' ');
  return text === '' ? undefined : getString('review.quotation', { text });
}

/** The date and time of the start or the end. */
export function BoundField({ draft, bound, error }: BoundFieldProps): ReactElement {
  const colors = useColors();
  const context = useFormatContext();
  const paddingLeft = useFieldInset(bound);
  const { sourceLines } = useReview();
  const { changeDraft, focusField } = useFieldActions(draft, bound);
  const suggestions = useBoundSuggestions(draft, bound);
  const [openPart, setOpenPart] = useState<BoundPart | null>(null);

  const localBound = getLocalBound(draft, bound, context.timeZone);
  const { date, time } = localBound;
  // Beside a time, the row has room for the weekday or the year.
  const dateStyle = draft.allDay || isCurrentYear(date, context) ? 'medium' : 'short';
  const texts = { date: formatDate(date, context, dateStyle), time: formatTime(`${date}T${time}`, context) };
  const parts: BoundPart[] = draft.allDay ? ['date'] : ['date', 'time'];
  const statedTime = bound === 'start' ? formatStatedTime(draft, context) : null;
  const backgroundColor = isFieldFlagged(draft, bound) ? colors.surface : colors.background;
  const PartDialog = openPart === 'date' ? DateDialog : TimeDialog;

  function openDialog(part: BoundPart): void {
    focusField();
    setOpenPart(part);
  }

  return (
    <FieldFrame draft={draft} field={bound} error={error} suggestions={suggestions}>
      <View style={[styles.row, { paddingLeft }]}>
        <Text style={styles.label}>{getString(`review.bounds.${bound}.label`)}</Text>
        <View style={styles.parts}>
          {parts.map((part) => (
            <Touchable
              key={part}
              aria-label={getString('review.labeledValue', {
                label: getString(`review.bounds.${bound}.${part}`),
                value: texts[part],
              })}
              onPress={() => openDialog(part)}
              style={styles.target}
            >
              <View style={[styles.part, { backgroundColor }]}>
                <Text color={error && 'error'}>{texts[part]}</Text>
              </View>
            </Touchable>
          ))}
        </View>
        {statedTime !== null && (
          <Text variant="caption" color="secondaryText" style={styles.statedTime}>
            {getString('event.statedTime', { time: statedTime })}
          </Text>
        )}
      </View>
      {openPart && (
        <PartDialog
          title={getString(`review.bounds.${bound}.${openPart}`)}
          message={quoteSpans(sourceLines, draft.evidence[bound].spans)}
          initialValue={localBound[openPart]}
          onSelect={(value) => changeDraft(changeBound(draft, bound, { [openPart]: value }, context.timeZone))}
          onDismiss={() => setOpenPart(null)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
    paddingHorizontal: SPACING.large,
    paddingVertical: 2,
  },
  label: { paddingVertical: SPACING.small },
  parts: {
    marginLeft: 'auto',
    justifyContent: 'flex-end',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.small,
    maxWidth: '100%',
  },
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACING.extraSmall },
  part: { paddingHorizontal: 10, paddingVertical: 7, borderRadius: 10 },
  statedTime: { width: '100%', textAlign: 'right', paddingBottom: SPACING.extraSmall },
});
