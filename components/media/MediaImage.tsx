import {useEffect, useState, type ReactNode} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {MediaSize} from '../../models/media';
import {Icon} from '../generic/Icon';
import {useWorkspace} from '../generic/workspace';
import {useMediaSource} from './useMediaSource';

interface Props {
  id: string;
  size: MediaSize;
  /** Leave out when what surrounds the photo names it. */
  label?: string;
  fit?: 'cover' | 'contain';
  /** In place of a photo that cannot be loaded. */
  fallback?: ReactNode;
  /** Must give it a size. */
  style?: StyleProp<ViewStyle>;
}

const MISSING = <Icon name="photo" color="muted" />;

export function MediaImage(props: Props) {
  const {id, size, label, fit = 'cover', fallback = MISSING, style} = props;
  const {onReconnect} = useWorkspace();
  const found = useMediaSource(id, size);
  const [failedKey, setFailedKey] = useState<string>();
  useEffect(() => onReconnect(() => setFailedKey(undefined)), [onReconnect]);
  return (
    <View style={[styles.frame, style]}>
      {found && found.key !== failedKey ? (
        <Image
          key={found.key}
          source={found.source}
          accessible={!!label}
          accessibilityLabel={label}
          resizeMode={fit}
          onError={() => setFailedKey(found.key)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        fallback
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
