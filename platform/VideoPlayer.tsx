import {StyleSheet} from 'react-native';
import Video, {ViewType} from 'react-native-video';
import type {VideoPlayerProps} from './videoPlayerProps';

// Android would otherwise fetch most of each clip that is only scrolled past.
const SHORT_BUFFER = {
  minBufferMs: 3000,
  maxBufferMs: 5000,
  bufferForPlaybackMs: 1000,
  bufferForPlaybackAfterRebufferMs: 2000,
};

export function VideoPlayer(props: VideoPlayerProps) {
  const {source, playing, onEnd, onError} = props;
  return (
    <Video
      source={{...source, bufferConfig: SHORT_BUFFER}}
      paused={!playing}
      controls={playing}
      // A still must not take the audio from the diver's music.
      disableFocus={!playing}
      preferredForwardBufferDuration={playing ? 0 : 1}
      ignoreSilentSwitch="ignore"
      viewType={ViewType.TEXTURE}
      resizeMode="contain"
      onEnd={onEnd}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
