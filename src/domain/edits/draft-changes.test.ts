import { applyDraftChanges } from './draft-changes';
import { createTestDraft } from '../../../test/support/event-factories';
import { applyUnsavedEdits } from '../event-draft';
import { createRecurrence } from '../recurrence';

const EVERY_WEDNESDAY = createRecurrence('weekly', { weekdays: [3] });

test('an unsaved draft takes the changes untrimmed, without mutating the argument', () => {
  const draft = createTestDraft();
  expect(applyDraftChanges(draft, { title: 'Doctor ' })).toEqual({ ...draft, title: 'Doctor ' });
  expect(draft).toEqual(createTestDraft());
});

test('a saved event collects unsavedEdits and keeps its synchronized values', () => {
  const saved = createTestDraft({ status: 'saved' });
  const edited = applyDraftChanges(applyDraftChanges(saved, { title: 'Doctor' }), { reminderMinutes: null });
  expect(edited).toEqual({ ...saved, unsavedEdits: { title: 'Doctor', reminderMinutes: null } });
  expect(applyUnsavedEdits(edited)).toMatchObject({ title: 'Doctor', reminderMinutes: null });
});

test('unsavedEdits is null once every edit is reverted', () => {
  const saved = createTestDraft({ status: 'saved', recurrence: EVERY_WEDNESDAY });
  const edited = applyDraftChanges(saved, { title: 'Doctor', recurrence: null });
  const reorderedRule = Object.fromEntries(Object.entries(EVERY_WEDNESDAY).reverse());
  expect(applyDraftChanges(edited, { title: saved.title, recurrence: reorderedRule }).unsavedEdits).toBeNull();
});

test('unsavedEdits holds the whole timing when one bound changes', () => {
  const saved = createTestDraft({ status: 'saved' });
  const end = '2027-03-03T20:00:00.000Z';
  expect(applyDraftChanges(saved, { end }).unsavedEdits).toEqual({ allDay: false, start: saved.start, end });
});

test.each(['draft', 'saved'])('confirming a field with status %s clears only its flag', (status) => {
  const draft = createTestDraft({ status });
  const evidence = {
    reason: { code: 'text-repaired' },
    spans: [{ lineIndex: 0, start: 0, end: 7 }],
    alternatives: ['Other'],
  };
  Object.assign(draft.confidence, { title: 0.4, address: 0.4 });
  Object.assign(draft.evidence, { title: evidence, address: evidence });
  expect(applyDraftChanges(draft, { title: draft.title })).toMatchObject({
    confidence: { title: 1, address: 0.4 },
    evidence: { title: { ...evidence, reason: null }, address: evidence },
  });
});

test('moving the start of a series moves its weekday', () => {
  const changes = { start: '2027-03-04T16:00:00.000Z', end: '2027-03-04T17:00:00.000Z' };
  expect(applyDraftChanges(createTestDraft({ recurrence: EVERY_WEDNESDAY }), changes)).toMatchObject({
    ...changes,
    recurrence: { weekdays: [4] },
  });
});

test('changing the rule moves the start to its first occurrence', () => {
  const recurrence = createRecurrence('weekly', { weekdays: [5] });
  expect(applyDraftChanges(createTestDraft(), { recurrence })).toMatchObject({
    start: '2027-03-05T16:00:00.000Z',
    end: '2027-03-05T17:00:00.000Z',
    recurrence,
  });
});
