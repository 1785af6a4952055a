import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';

import { useColors } from '../../ui/theme';

interface WaveformProps {
  /** The input level, from 0 to 1. */
  volume: SharedValue<number>;
}

const BAR_COUNT = 29;
const BAR_WIDTH = 5;
const MAX_BAR_HEIGHT = 80;
const IDLE_VOLUME = 0.12;
const REDUCED_MOTION_VOLUME = 0.5;
const TRANSITION_MILLISECONDS = 140;

/** A sine envelope modulated by a faster sine, so that adjacent bars differ. */
const BAR_AMPLITUDES = Array.from(
  { length: BAR_COUNT },
  (_, index) => Math.sin((Math.PI * (index + 0.5)) / BAR_COUNT) * (0.7 + 0.3 * Math.sin(index * 2.4)),
);

function Bar({ volume, amplitude }: WaveformProps & { amplitude: number }): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const animatedStyle = useAnimatedStyle(() => {
    const level = isMotionReduced ? REDUCED_MOTION_VOLUME : Math.max(IDLE_VOLUME, volume.get());
    const height = BAR_WIDTH + (MAX_BAR_HEIGHT - BAR_WIDTH) * amplitude * level;
    return { height: withTiming(height, { duration: TRANSITION_MILLISECONDS }) };
  });
  return <Animated.View style={[styles.bar, { backgroundColor: colors.primary }, animatedStyle]} />;
}

export function Waveform({ volume }: WaveformProps): ReactElement {
  return (
    <View aria-hidden testID="waveform" style={styles.waveform}>
      {BAR_AMPLITUDES.map((amplitude, index) => (
        <Bar key={index} volume={volume} amplitude={amplitude} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: BAR_WIDTH,
    height: MAX_BAR_HEIGHT,
  },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
