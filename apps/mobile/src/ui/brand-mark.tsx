import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from './theme/theme';
import type { ColorName } from './theme/tokens';

/** A G drawn as the capsule of a glomerulus, around the drop that it filters. */
export function BrandMark(props: { size?: number; color?: ColorName }): ReactNode {
  const { size = 72, color = 'brand' } = props;
  const paint = useColors()[color];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path
        d="M77 21A39.5 39.5 0 1 0 89.4 53H75"
        fill="none"
        stroke={paint}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M48 27C56 37 63.5 45 63.5 54.5A15.5 15.5 0 0 1 32.5 54.5C32.5 45 40 37 48 27Z"
        fill={paint}
      />
    </Svg>
  );
}
