import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressButton } from '../support/app-actions';
import { advanceTimers, renderApp } from '../support/render-app';

const MESSAGE = 'There is no text to paste. Copy some first.';

beforeEach(async () => {
  await renderApp();
  await pressButton('Type or paste');
  await pressButton('Paste');
});

test('a message is announced and can be dismissed', async () => {
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(MESSAGE);

  await pressButton('Dismiss');

  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test('going back keeps a message and does not restart its timeout', async () => {
  await advanceTimers(4000);
  await pressButton('Back');
  expect(screen.getByText(MESSAGE)).toBeVisible();

  await advanceTimers(2000);

  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test('opening another screen dismisses a message, which would seem to describe that screen', async () => {
  await pressButton('Back');

  await pressButton('Settings');

  expect(screen.queryByText(MESSAGE)).toBeNull();
});
