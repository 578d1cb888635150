import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { logoColors } from '../../theme/palette';

const LEFT_HALF =
  'M53.1,23 V40.5 H49 A1.5,1.5 0 0 0 49,43.5 H53.1 V48.5 H49 A1.5,1.5 0 0 0 49,51.5 H53.1 V56.5 H49 A1.5,1.5 0 0 0 49,59.5 H53.1 V64.5 H49 A1.5,1.5 0 0 0 49,67.5 H53.1 V79 H49 Q44.5,79 44.5,74.5 V27.5 Q44.5,23 49,23 Z';
const RIGHT_HALF =
  'M54.9,29 V40.5 H59 A1.5,1.5 0 0 1 59,43.5 H54.9 V48.5 H59 A1.5,1.5 0 0 1 59,51.5 H54.9 V56.5 H59 A1.5,1.5 0 0 1 59,59.5 H54.9 V64.5 H59 A1.5,1.5 0 0 1 59,67.5 H54.9 V85 H59 Q63.5,85 63.5,80.5 V33.5 Q63.5,29 59,29 Z';

/** The split tally stick, as in assets/icon.svg. */
export function Logo({ size = 72 }: { size?: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="18 18 72 72">
      <Rect x={18} y={18} width={72} height={72} rx={18} fill={logoColors.ground} />
      <G transform="rotate(45 54 54)">
        <Path d={LEFT_HALF} fill={logoColors.leftHalf} />
        <Path d={RIGHT_HALF} fill={logoColors.rightHalf} />
      </G>
    </Svg>
  );
}
