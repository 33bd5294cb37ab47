import {View} from 'react-native';
import {themedStyles} from '../../stylesheets';
import {MediaImage} from '../media/MediaImage';
import {Text} from './Text';

interface Props {
  name: string;
  mediaId?: string | null;
  size?: number;
}

const initialsOf = (name: string) =>
  name
    .trim()
    .split(/\s+/, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();

export function Avatar({name, mediaId, size = 40}: Props) {
  const styles = useStyles();
  const circle = {width: size, height: size, borderRadius: size / 2};
  const initials = (
    <Text
      variant="strong"
      color="accent"
      allowFontScaling={false}
      style={{fontSize: size * 0.4, lineHeight: size * 0.5}}>
      {initialsOf(name)}
    </Text>
  );
  return (
    <View aria-hidden style={[styles.avatar, circle]}>
      {mediaId ? (
        <MediaImage
          id={mediaId}
          size="thumb"
          fallback={initials}
          style={circle}
        />
      ) : (
        initials
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.tint,
  },
}));
