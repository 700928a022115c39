import { BRAND_MARK } from '@glomera/shared';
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
        d={BRAND_MARK.capsule}
        fill="none"
        stroke={paint}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d={BRAND_MARK.drop} fill={paint} />
    </Svg>
  );
}
