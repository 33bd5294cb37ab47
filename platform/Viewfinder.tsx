import {useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  CommonResolutions,
  VisionCamera,
  usePhotoOutput,
  type CameraDevice,
} from 'react-native-vision-camera';
import type {ViewfinderProps} from './viewfinderProps';

async function backCamera() {
  const status = VisionCamera.cameraPermissionStatus;
  const allowed =
    status === 'authorized' ||
    (status === 'not-determined' &&
      (await VisionCamera.requestCameraPermission()));
  return allowed
    ? (await VisionCamera.createDeviceFactory()).getDefaultCamera('back')
    : undefined;
}

export function Viewfinder({ref, onReady, onUnavailable}: ViewfinderProps) {
  const [device, setDevice] = useState<CameraDevice>();
  const photos = usePhotoOutput({
    // The iPhone's own format is HEIC, which the server cannot read.
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });
  const giveUp = useEffectEvent(onUnavailable);

  useEffect(() => {
    let mounted = true;
    void backCamera()
      .catch(() => undefined)
      .then(found => mounted && (found ? setDevice(found) : giveUp()));
    return () => {
      mounted = false;
    };
  }, []);

  useImperativeHandle(ref, () => ({
    async capture() {
      const {filePath} = await photos.capturePhotoToFile({}, {});
      return `file://${filePath}`;
    },
  }));

  return (
    device && (
      <Camera
        isActive
        device={device}
        outputs={[photos]}
        enableNativeTapToFocusGesture
        onStarted={onReady}
        onError={onUnavailable}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
