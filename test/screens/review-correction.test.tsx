import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

import { createPhotoScan, openReview, selectDate, toggleCheckbox } from './review-fixture';
import { changeText, getButton, getHighlightedText, pressButton } from '../support/app-actions';
import { createEvidence, createTiming } from '../support/event-factories';
import { advanceTimers, emitDeviceEvent } from '../support/render-app';

const POSTER_SCAN = createPhotoScan([
  'LIVE MUSIC',
  'THE PAPER',
  'KITES',
  'Elm Hall · 9 Oak Road',
  'Springfield',
  '$15 entry',
]);

async function focusField(label: string) {
  await fireEvent(screen.getByLabelText(label), 'focus');
  await advanceTimers();
}

function listHighlightTops() {
  const highlights = screen.queryAllByTestId('highlight', { includeHiddenElements: true });
  return highlights.map((highlight) => StyleSheet.flatten(highlight.props.style).top);
}

test('the transcript highlights the flagged field, then the focused field', async () => {
  const evidence = createEvidence({
    title: { spans: [{ lineIndex: 0, start: 0, end: 7 }] },
    start: { spans: [{ lineIndex: 0, start: 8, end: 12 }], reason: { code: 'meridiem-ambiguous' } },
  });
  await openReview([evidence], { scan: { rawText: 'Dentist at 3' } });
  expect(getHighlightedText()).toBe('at 3');

  await focusField('Title');

  expect(getHighlightedText()).toBe('Dentist');
});

test('the photo has one highlight for each line of the focused field', async () => {
  const spans = [1, 2].map((lineIndex) => ({ lineIndex, start: 0, end: 5 }));
  await openReview([createEvidence({ title: { spans } })], { scan: POSTER_SCAN });
  expect(listHighlightTops()).toEqual([]);

  await focusField('Title');
  const [firstTop, secondTop] = listHighlightTops();
  expect(secondTop).toBeGreaterThan(firstTop);

  await focusField('Notes');
  expect(listHighlightTops()).toEqual([]);
});

test('an alternative replaces a flagged time, clears the flag and offers the previous value', async () => {
  const timing = createTiming('2027-03-10T14:00', '2027-03-10T16:00');
  const { listDrafts } = await openReview([
    createEvidence({ start: { reason: { code: 'multiple-times' }, alternatives: [timing] } }),
  ]);
  expect(screen.getByText('Two times found')).toBeVisible();

  await pressButton('Use 2:00 PM');

  expect(screen.queryByText('Two times found')).toBeNull();
  expect(getButton('Use 3:00 PM')).toBeVisible();
  expect(await listDrafts()).toMatchObject([{ ...timing, confidence: { start: 1 } }]);
});

test('a manually selected date removes alternatives that would restore the old date', async () => {
  await openReview([
    createEvidence({ start: { alternatives: [createTiming('2027-03-10T14:00', '2027-03-10T16:00')] } }),
  ]);

  await pressButton(/^Start date/);
  await selectDate('2027-03-11');

  expect(screen.queryByRole('button', { name: /^Use / })).toBeNull();
});

test.each([
  ['Mar 10 or Oct 3?', 'Use Sun, Oct 3', { code: 'date-order-ambiguous' }, '2027-10-03'],
  [
    'The flyer says Tuesday, but this date is a Wednesday',
    'Use Tue, Mar 10, 2026',
    { code: 'weekday-mismatch', statedWeekday: 2 },
    '2026-03-10',
  ],
] as const)('a flagged date shows "%s" and "%s"', async (expectedReason, expectedChip, reason, date) => {
  const alternatives = [createTiming(`${date}T15:00`, `${date}T16:00`)];

  await openReview([createEvidence({ start: { reason, alternatives } })], { scan: POSTER_SCAN });

  expect(screen.getByText(expectedReason)).toBeVisible();
  expect(getButton(expectedChip)).toBeVisible();
});

test('typing clears the flag of that field only', async () => {
  await openReview([
    createEvidence({
      title: { reason: { code: 'title-ambiguous' } },
      locationName: { reason: { code: 'location-ambiguous' } },
    }),
  ]);

  await changeText('Title', 'Check-up');

  expect(screen.queryByText('Check the title')).toBeNull();
  expect(screen.getByText('Check the location')).toBeVisible();
});

test('a confident title offers its alternatives', async () => {
  await openReview([createEvidence({ title: { alternatives: ['The Paper Kites'] } })]);

  await pressButton('Use “The Paper Kites”');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('The Paper Kites');
});

test('a flagged empty location offers the rejected venue', async () => {
  const locationName = { reason: { code: 'location-ambiguous' as const }, alternatives: ['Elm Hall'] };
  const { listDrafts } = await openReview([{ locationName: null, ...createEvidence({ locationName }) }]);

  await pressButton('Use “Elm Hall”');

  expect(await listDrafts()).toMatchObject([{ locationName: 'Elm Hall' }]);
});

test('a confident location offers its alternatives only while it has the focus', async () => {
  await openReview([{ locationName: 'Clinic', ...createEvidence({ locationName: { alternatives: ['Elm Hall'] } }) }]);
  expect(screen.queryByText('Elm Hall')).toBeNull();

  await focusField('Location name');
  expect(getButton('Use “Elm Hall”')).toBeVisible();

  await focusField('Notes');
  expect(screen.queryByText('Elm Hall')).toBeNull();
});

test('the source panel renders only the part of a long text around the highlight', async () => {
  const filler = 'Lorem ipsum dolor. '.repeat(1000);
  const evidence = createEvidence({ title: { spans: [{ lineIndex: 1, start: 0, end: 7 }] } });
  await openReview([evidence], { scan: { rawText: `Prologue ${filler}\nDentist\n${filler}Epilogue` } });

  await focusField('Title');

  expect(getHighlightedText()).toBe('Dentist');
  expect(screen.queryByText(/Prologue|Epilogue/)).toBeNull();
});

describe('Pick from photo', () => {
  test('joins lines pressed on the photo into a title in title case', async () => {
    const { listDrafts } = await openReview([{}], { scan: POSTER_SCAN });

    await pressButton('Pick from photo: Title');
    expect(getButton('Use as title')).toBeDisabled();
    await toggleCheckbox('THE PAPER');
    await toggleCheckbox('KITES');
    await pressButton('Use as title');

    expect(await listDrafts()).toMatchObject([{ title: 'The Paper Kites' }]);
  });

  test('composes an address from the list, without the excluded words', async () => {
    await openReview([{}], { scan: POSTER_SCAN });

    await pressButton('Pick from photo: Address');
    await pressButton('Show as list');
    for (const name of ['Elm Hall · 9 Oak Road', 'Springfield', 'Elm', 'Hall']) await toggleCheckbox(name);
    await pressButton('Use as address');

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('9 Oak Road, Springfield');
  });

  test('appends to existing notes', async () => {
    const { listDrafts } = await openReview([{ notes: 'With Sam' }], { scan: POSTER_SCAN });

    await pressButton('Pick from photo: Notes');
    await toggleCheckbox('$15 entry');
    await pressButton('Add to notes');

    expect(await listDrafts()).toMatchObject([{ notes: 'With Sam\n$15 entry' }]);
  });

  test('leaves the field unchanged when it is closed', async () => {
    await openReview([{ locationName: 'Clinic' }], { scan: POSTER_SCAN });

    await pressButton('Pick from photo: Location name');
    await toggleCheckbox('LIVE MUSIC');
    await pressButton('Close');

    expect(screen.getByLabelText('Location name')).toHaveDisplayValue('Clinic');
  });

  test('fills the height of the screen', async () => {
    await openReview([{}], { scan: POSTER_SCAN });

    await pressButton('Pick from photo: Title');

    expect(screen.getByTestId('modal-surface')).toHaveStyle(Platform.OS === 'ios' ? { flex: 1 } : { height: '100%' });
  });

  test('closes when a share opens another screen', async () => {
    const { adapters } = await openReview([{}], { scan: POSTER_SCAN });
    await pressButton('Pick from photo: Title');

    await emitDeviceEvent(() => adapters.shareInbox.receiveShare({ texts: ['Lunch tomorrow at noon'] }));

    expect(await screen.findByDisplayValue('Lunch')).toBeVisible();
    expect(screen.queryByText('Pick from photo')).toBeNull();
  });

  test('is absent for a scan without a photo', async () => {
    await openReview();

    expect(screen.queryByRole('button', { name: /^Pick from photo/ })).toBeNull();
  });
});

test('the alternative of a confident start is offered without the focus', async () => {
  await openReview([
    createEvidence({ start: { alternatives: [createTiming('2027-03-10T14:00', '2027-03-10T15:00')] } }),
  ]);

  await pressButton('Use 2:00 PM');

  expect(getButton('Start time, 2:00 PM')).toBeVisible();
});
