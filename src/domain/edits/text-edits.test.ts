import { createTextChanges, joinPickedLines, mergePickedText, type TextProperty } from './text-edits';

test.each<[TextProperty, string, object]>([
  ['title', 'Spring\r\nFair ', { title: 'Spring Fair ' }],
  ['title', '', { title: '' }],
  ['address', '', { address: null }],
  ['notes', 'First\nSecond', { notes: 'First\nSecond' }],
])('createTextChanges converts the %s %j', (property, text, expected) => {
  expect(createTextChanges(property, text)).toEqual(expected);
});

test.each<[TextProperty, string[], string]>([
  ['title', ['BATTLE', 'OF THE', 'BANDS'], 'Battle of the Bands'],
  ['title', ['An evening with', 'THE PAPER KITES'], 'An evening with The Paper Kites'],
  ['title', ['• PTA  MEETING —'], 'PTA Meeting'],
  ['locationName', ['@ Elm Hall ·'], 'Elm Hall'],
  ['address', ['· 9 Oak Road,', '', 'LONDON SW1A 1AA'], '9 Oak Road, LONDON SW1A 1AA'],
  ['notes', ['CODE SAVE', 'Bring water'], 'CODE SAVE\nBring water'],
  ['title', ['·'], ''],
])('joinPickedLines composes the %s from %j', (property, lines, expected) => {
  expect(joinPickedLines(property, lines)).toBe(expected);
});

test.each<[TextProperty, string, string]>([
  ['title', 'Current', 'Picked'],
  ['notes', 'Current\n', 'Current\nPicked'],
  ['notes', '', 'Picked'],
])('mergePickedText merges into the %s %j', (property, currentText, expected) => {
  expect(mergePickedText(property, currentText, 'Picked')).toBe(expected);
});
