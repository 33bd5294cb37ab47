import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {ICONS, type IconName} from '../../assets/icons';
import {useTheme, type ColorName} from '../../stylesheets';

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

export function Icon({name, size = 24, color = 'accent', filled}: Props) {
  const paint = useTheme().colors[color];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={ICONS[name]}
          stroke={paint}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill={filled ? paint : 'none'}
        />
      </Svg>
    </View>
  );
}
