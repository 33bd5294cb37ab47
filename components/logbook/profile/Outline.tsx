import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../../stylesheets';

interface Props {
  /** Depths at even steps, in % of the deepest. */
  outline: readonly number[];
  width: number | `${number}%`;
  height: number;
}

/** The small picture of a profile that every dive carries, with no samples loaded. */
export function Outline({outline, width, height}: Props) {
  const {colors} = useTheme();
  const step = 100 / (outline.length + 1);
  const points = outline.map(
    (depth, index) => `L${(index + 1) * step} ${depth}`,
  );
  return (
    <Svg
      width={width}
      height={height}
      viewBox="0 0 100 100"
      preserveAspectRatio="none">
      <Path
        d={`M0 0${points.join('')}L100 0Z`}
        fill={colors.profileBottom}
        opacity={0.8}
      />
    </Svg>
  );
}
