import type { ViewStyle } from 'react-native';

import type { TextBox } from './text-geometry';

export function getBoxStyle({ rotation, ...frame }: TextBox): ViewStyle {
  return { position: 'absolute', ...frame, transform: [{ rotate: `${rotation}rad` }] };
}
