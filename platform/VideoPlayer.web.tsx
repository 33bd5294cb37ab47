import {useEffect, useRef} from 'react';
import type {VideoPlayerProps} from './videoPlayerProps';

const FILL = {position: 'absolute', width: '100%', height: '100%'} as const;

export function VideoPlayer(props: VideoPlayerProps) {
  const {source, playing, onEnd, onError} = props;
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (playing) {
      // If the browser declines, its own play button is showing.
      video.current?.play().catch(() => undefined);
    } else {
      video.current?.pause();
    }
  }, [playing]);
  return (
    <video
      ref={video}
      // Safari draws no frame until it is told a time.
      src={`${source.uri}#t=0.001`}
      preload="metadata"
      playsInline
      controls={playing}
      onEnded={onEnd}
      onError={onError}
      style={FILL}
    />
  );
}
