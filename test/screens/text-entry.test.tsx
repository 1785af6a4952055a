import { screen } from '@testing-library/react-native';

import { MAX_TEXT_LENGTH } from '../../src/domain/limits';
import { changeText, getButton, getHighlightedText, pressButton } from '../support/app-actions';
import { advanceTimers, renderApp } from '../support/render-app';

async function enterText(text: string) {
  const device = await renderApp();
  await pressButton('Type or paste');
  await changeText('Event text', text);
  return device;
}

test('typing highlights the recognized phrases and previews the event', async () => {
  await enterText('Dentist tomorrow at 3 pm');

  expect(getHighlightedText()).toMatch(/^tomorrow.*3 pm$/);
  expect(screen.getByText('Thu · 3:00 – 4:00 PM')).toBeVisible();
});

test('the preview shows three events and counts the others', async () => {
  await enterText([8, 9, 10, 11, 12].map((day) => `Choir March ${day} at 7 pm`).join('\n'));

  expect(screen.getAllByTestId('event-preview')).toHaveLength(3);
  expect(screen.getByText('and 2 more events')).toBeVisible();
});

test('a long text is extracted once after a pause in typing', async () => {
  const text = 'Choir March 8 at 7 pm\n'.repeat(200);
  const { services } = await enterText(text);
  const previewSpy = jest.spyOn(services.preview, 'previewEvents');

  for (const suffix of ['T', 'Te', 'Tea']) await changeText('Event text', text + suffix);
  await advanceTimers(500);

  expect(previewSpy.mock.calls.map(([, previewedText]) => previewedText)).toEqual([`${text}Tea`]);
});

test('blank text disables Continue, and Back leaves without a prompt', async () => {
  await enterText(' \n');
  expect(getButton('Continue')).toBeDisabled();

  await pressButton('Back');

  expect(screen.getByText('No scans yet')).toBeVisible();
});

test('Paste reports an empty clipboard, and appends to typed text', async () => {
  const { adapters } = await enterText('Dentist');

  await pressButton('Paste');
  expect(screen.getByText(/^There is no text to paste/)).toBeOnTheScreen();

  adapters.clipboard.state.text = 'tomorrow at 3 pm';
  await pressButton('Paste');
  expect(screen.getByLabelText('Event text')).toHaveProp('value', 'Dentist\ntomorrow at 3 pm');
});

test('Back discards typed text only after confirmation', async () => {
  await enterText('Dentist');

  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Event text')).toHaveDisplayValue('Dentist');

  await pressButton('Back');
  await pressButton('Discard');
  expect(screen.getByText('No scans yet')).toBeVisible();
});

test('text at the length limit is accepted and is not extracted on a keystroke', async () => {
  const { services } = await enterText('');
  const previewSpy = jest.spyOn(services.preview, 'previewEvents');

  await changeText('Event text', 'x'.repeat(MAX_TEXT_LENGTH));
  await advanceTimers(500);

  expect(screen.getByText(/too long to preview/)).toBeVisible();
  expect(getButton('Continue')).toBeEnabled();
  expect(previewSpy).not.toHaveBeenCalled();
});

test('text above the length limit is kept whole, with the limit stated', async () => {
  const text = 'x'.repeat(MAX_TEXT_LENGTH + 1);
  await enterText(text);

  expect(screen.getByText('This text has 50,001 characters. Shorten it to 50,000 or fewer.')).toBeVisible();
  expect(screen.getByLabelText('Event text')).toHaveDisplayValue(text);
  expect(getButton('Continue')).toBeDisabled();
});
