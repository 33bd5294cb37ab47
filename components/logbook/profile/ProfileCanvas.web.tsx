import {Suspense, lazy} from 'react';
import {loadSkia} from '../../../platform/skia.web';
import type {ProfileGeometry} from './geometry';
import {SvgProfile} from './SvgProfile';

const drawsWebGl = () =>
  document.createElement('canvas').getContext('webgl2') !== null;

// Skia is an 8 MB download and needs WebGL. The same paths show as SVG until
// it has loaded, and where it cannot.
const Drawing = lazy(async () => {
  try {
    if (drawsWebGl()) {
      await loadSkia();
      return {default: (await import('./SkiaProfile')).SkiaProfile};
    }
  } catch (error) {
    console.warn(error);
  }
  return {default: SvgProfile};
});

export const ProfileCanvas = (props: {geometry: ProfileGeometry}) => (
  <Suspense fallback={<SvgProfile {...props} />}>
    <Drawing {...props} />
  </Suspense>
);
