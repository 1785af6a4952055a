import 'react-native-gesture-handler/jestSetup';
import { format } from 'node:util';

import { configure } from '@testing-library/react-native';
import type { Component } from 'react';
import { type LayoutChangeEvent, ScrollView, View, type ViewProps } from 'react-native';

// The libraries' published mocks of their native views. Device facilities reach the app as fakes, through its props.
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const VIEWPORT_WIDTH = 390;
const VIEWPORT_HEIGHT = 700;
const ROW_HEIGHT = 80;

/** Jest has no layout engine, and a virtualized list renders no row until it receives layout events. */
function emitLayoutOnMount(mockComponent: object, height: number) {
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: VIEWPORT_WIDTH, height } } } as LayoutChangeEvent;
  (mockComponent as typeof Component).prototype.componentDidMount = function (this: Component<ViewProps>) {
    if (this.props.onLayout) setTimeout(() => this.props.onLayout?.(event));
  };
}

emitLayoutOnMount(ScrollView, VIEWPORT_HEIGHT);
emitLayoutOnMount(View, ROW_HEIGHT);

// The timeout counts fake time, and exceeds the automatic stops of a recording.
configure({ asyncUtilTimeout: 8000 });

/** react-native-zoom-toolkit passes dependency arrays, which Reanimated ignores on phones. */
const IGNORED_WARNING_PREFIX = '[Reanimated] Dependencies should only be used on the web';

let consoleMessages: string[] = [];

beforeEach(() => {
  jest.useFakeTimers();
  consoleMessages = [];
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => void consoleMessages.push(format(...values)));
  }
});

afterEach(() => {
  jest.clearAllTimers();
  expect(consoleMessages.filter((message) => !message.startsWith(IGNORED_WARNING_PREFIX))).toEqual([]);
});
