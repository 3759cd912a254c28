import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MARK_PATH, MARK_STROKE_WIDTH } from './mark-path';
import { useColors } from './theme';
import type { ColorName } from './tokens';

interface MarkProps extends PropsWithChildren {
  size: number;
  color?: ColorName;
}

/** The app's shield. `children` are SVG elements drawn over it, on its 100 × 100 grid. */
export function Mark({ size, color = 'text', children }: MarkProps): ReactElement {
  const fill = useColors()[color];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d={MARK_PATH}
          fill={fill}
          stroke={fill}
          strokeWidth={MARK_STROKE_WIDTH}
          strokeLinejoin="round"
        />
        {children}
      </Svg>
    </View>
  );
}
