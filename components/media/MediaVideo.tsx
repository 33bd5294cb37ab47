import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useStore} from 'zustand';
import {createStore} from 'zustand/vanilla';
import {VideoPlayer} from '../../platform/VideoPlayer';
import {themedStyles} from '../../stylesheets';
import {Icon, Tappable, Text} from '../generic';
import {useMediaSource} from './useMediaSource';

/** One video plays at a time. */
const nowPlaying = createStore<{player?: object}>(() => ({}));

interface Props {
  id: string;
  /** Only the slide in view holds a player, since a phone has few decoders. */
  inView: boolean;
  style: StyleProp<ViewStyle>;
}

export function MediaVideo({id, inView, style}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const found = useMediaSource(id, 'full');
  const isShown = useIsFocused() && inView;
  const [player] = useState({});
  const [failed, setFailed] = useState(false);
  const playing = useStore(nowPlaying, state => state.player === player);
  const stop = () => playing && nowPlaying.setState({player: undefined});
  useEffect(() => {
    if (playing && !isShown) {
      nowPlaying.setState({player: undefined});
    }
  }, [playing, isShown]);

  return (
    <View style={style}>
      {found && isShown && !failed && (
        <VideoPlayer
          key={found.key}
          source={found.source}
          playing={playing}
          onError={() => {
            stop();
            setFailed(true);
          }}
        />
      )}
      {!playing && (
        <Tappable
          aria-label={t('media.play')}
          onPress={() => {
            setFailed(false);
            nowPlaying.setState({player});
          }}
          style={[StyleSheet.absoluteFill, styles.cover]}>
          <View style={styles.disc}>
            <Icon name="play" size={26} color="onMedia" filled />
          </View>
          {failed && (
            <Text variant="small" color="onMedia" center>
              {t('media.cannotPlay')}
            </Text>
          )}
        </Tappable>
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors, space}) => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  disc: {padding: space.md, borderRadius: 32, backgroundColor: colors.scrim},
}));
