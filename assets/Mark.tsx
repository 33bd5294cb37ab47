import Svg, {Path} from 'react-native-svg';
import {MARK_GRID, MARK_PATH} from './markPath';

export function Mark({size, color}: {size: number; color: string}) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${MARK_GRID} ${MARK_GRID}`}
      aria-hidden>
      <Path fill={color} fillRule="evenodd" d={MARK_PATH} />
    </Svg>
  );
}
