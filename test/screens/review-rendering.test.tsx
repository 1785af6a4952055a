import { screen } from '@testing-library/react-native';
import type { Component } from 'react';
import { View, type ViewProps } from 'react-native';

import { createGames, openReview } from './review-fixture';
import { MAX_DRAFTS_PER_SCAN } from '../../src/domain/limits';
import { changeText, pressButton } from '../support/app-actions';
import { advanceTimers } from '../support/render-app';

/** Covers the write and the conflict refresh that follow a keystroke. */
const SETTLE_MILLISECONDS = 1000;

/** Returns the props of each `View` render that one keystroke causes. The preset's `View` is a class component. */
async function recordKeystrokeRenders(draftCount: number) {
  await openReview(createGames(draftCount));
  if (draftCount > 1) await pressButton(/^Apr.*Game 1\D/);
  await advanceTimers(SETTLE_MILLISECONDS);

  const renderView = jest.spyOn((View as unknown as typeof Component).prototype, 'render');
  await changeText('Title', 'Game 1a');
  await advanceTimers(SETTLE_MILLISECONDS);
  const renderedProps = (renderView.mock.contexts as Component<ViewProps>[]).map(({ props }) => props);
  renderView.mockRestore();
  await screen.unmount();
  return renderedProps;
}

test('with 200 drafts a keystroke renders one card, and at most twice as many views as with one draft', async () => {
  const singleDraftRenders = await recordKeystrokeRenders(1);
  const fullScanRenders = await recordKeystrokeRenders(MAX_DRAFTS_PER_SCAN);

  expect(fullScanRenders.filter(({ testID }) => testID === 'event-card')).toHaveLength(1);
  expect(fullScanRenders.length).toBeLessThanOrEqual(2 * singleDraftRenders.length);
});

test('Save All of 200 drafts renders its progress in steps of eight', async () => {
  const { services } = await openReview(createGames(MAX_DRAFTS_PER_SCAN));
  jest.spyOn(services.sync, 'saveAllEvents').mockImplementation((draftIds, onProgress) => {
    for (let count = 0; count <= 12; count += 1) onProgress(count, draftIds.length);
    return new Promise(() => undefined);
  });

  await pressButton('Save All');

  expect(screen.getByText('Saving 9 of 200…')).toBeOnTheScreen();
});

test('Scan Detail mounts a bounded number of 200 saved events', async () => {
  await openReview(createGames(MAX_DRAFTS_PER_SCAN));

  await pressButton('Save All');
  await advanceTimers(SETTLE_MILLISECONDS);

  expect(screen.getAllByTestId('event-row').length).toBeLessThanOrEqual(30);
});

test('a list of 200 drafts mounts a bounded number of cards', async () => {
  await openReview(createGames(MAX_DRAFTS_PER_SCAN));
  await advanceTimers(SETTLE_MILLISECONDS);

  expect(screen.getAllByTestId('event-card').length).toBeLessThanOrEqual(30);
});
