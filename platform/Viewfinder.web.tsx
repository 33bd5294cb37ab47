import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import type {ViewfinderProps} from './viewfinderProps';

const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
} as const;

// Async, so that a page served without TLS, which has no `mediaDevices`, rejects too.
const openCamera = async () =>
  navigator.mediaDevices.getUserMedia({
    video: {facingMode: 'environment', width: {ideal: 1920}},
  });

const stop = (stream: MediaStream) =>
  stream.getTracks().forEach(track => track.stop());

export function Viewfinder({ref, onReady, onUnavailable}: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  const giveUp = useEffectEvent(onUnavailable);

  useEffect(() => {
    const opening = openCamera();
    opening.then(
      stream => video.current && (video.current.srcObject = stream),
      () => video.current && giveUp(),
    );
    return () => void opening.then(stop, () => {});
  }, []);

  useImperativeHandle(ref, () => ({
    async capture() {
      const frame = await createImageBitmap(video.current!);
      const canvas = new OffscreenCanvas(frame.width, frame.height);
      canvas.getContext('2d')?.drawImage(frame, 0, 0);
      return URL.createObjectURL(
        await canvas.convertToBlob({type: 'image/jpeg'}),
      );
    },
  }));

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={FILL}
    />
  );
}
