import type {IconName} from '../../assets/icons';
import {themedStyles, type ColorName} from '../../stylesheets';
import {Icon} from './Icon';
import {Tappable, type TappableProps} from './Tappable';

interface Props extends TappableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  filled?: boolean;
  size?: number;
}

export function IconButton(props: Props) {
  const {icon, label, color, filled, size, style, ...rest} = props;
  const styles = useStyles();
  return (
    <Tappable aria-label={label} {...rest} style={[styles.button, style]}>
      <Icon name={icon} color={color} filled={filled} size={size} />
    </Tappable>
  );
}

const useStyles = themedStyles(({touch}) => ({
  button: {
    width: touch,
    height: touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
