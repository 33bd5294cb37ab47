import {Suspense, lazy} from 'react';
import type {MapProps} from './props';

const OutlineMap = lazy(() => import('./OutlineMap.web'));

export const canShowMap = () => true;
export const PINS_THE_MAP_CLUSTERS = 0;

/** Leaflet and the coastlines load with the first map, not with the app. */
export const WorldMap = (props: MapProps) => (
  <Suspense>
    <OutlineMap {...props} />
  </Suspense>
);
