import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {useEffect, useRef, useState} from 'react';
import {wrapLongitude} from '../../models/geo';
import {LAND} from './land.web';
import {drawMarker} from './markers.web';
import type {MapProps} from './props';

const NAMES_FROM_ZOOM = 8;
const FILL = {position: 'absolute', inset: 0, zIndex: 0} as const;
const STILL = {...FILL, pointerEvents: 'none'} as const;
const ZOOM_BUTTON = {
  width: '44px',
  height: '44px',
  lineHeight: '44px',
  background: 'var(--page)',
  color: 'var(--accent)',
};

function createMap(container: HTMLElement, latest: {current: MapProps}) {
  const {still, zoomLabels} = latest.current;
  const map = L.map(container, {
    preferCanvas: true,
    worldCopyJump: true,
    minZoom: 1,
    maxZoom: 18,
    zoomSnap: 0.25,
    zoomControl: false,
    attributionControl: false,
    keyboard: !still,
    // An animation that outlives its screen throws in Leaflet.
    zoomAnimation: false,
  }).setView([0, 0], 1);
  L.control.scale({imperial: false}).addTo(map);
  if (!still) {
    L.control
      .zoom({zoomInTitle: zoomLabels.in, zoomOutTitle: zoomLabels.out})
      .addTo(map)
      .getContainer()
      ?.querySelectorAll('a')
      .forEach(({style}) => Object.assign(style, ZOOM_BUTTON));
  }
  map.on('click', ({latlng}) =>
    latest.current.onPress?.({lat: latlng.lat, lng: wrapLongitude(latlng.lng)}),
  );
  map.on('moveend', () => {
    const bounds = map.getBounds();
    latest.current.onMoved?.({
      lat: bounds.getCenter().lat,
      lng: wrapLongitude(bounds.getCenter().lng),
      latSpan: bounds.getNorth() - bounds.getSouth(),
      lngSpan: bounds.getEast() - bounds.getWest(),
    });
  });
  return map;
}

/** The browser's map: bundled outlines, with no tile server. */
export default function OutlineMap(props: MapProps) {
  const {focus, markers, here, colors, still} = props;
  const container = useRef<HTMLDivElement>(null);
  const latest = useRef(props);
  latest.current = props;
  const [map, setMap] = useState<L.Map>();

  useEffect(() => {
    const element = container.current!;
    let created: L.Map | undefined;
    // A screen below another has no size, and neither has one that is opening.
    const resizing = new ResizeObserver(() => {
      if (element.clientWidth > 0 && element.clientHeight > 0) {
        created?.invalidateSize();
        setMap((created ??= createMap(element, latest)));
      }
    });
    resizing.observe(element);
    return () => {
      resizing.disconnect();
      created?.off().remove();
    };
  }, []);

  useEffect(() => {
    // Just under half, or rounding would zoom a reopened view out a step.
    const [north, east] = [focus.latSpan * 0.49, focus.lngSpan * 0.49];
    map?.fitBounds(
      [
        [focus.lat - north, focus.lng - east],
        [focus.lat + north, focus.lng + east],
      ],
      {animate: false},
    );
  }, [map, focus]);

  useEffect(() => {
    const style = {
      fillColor: colors.land,
      fillOpacity: 1,
      color: colors.outline,
    };
    const land =
      map &&
      L.polygon(LAND, {...style, weight: 0.5, interactive: false}).addTo(map);
    return () => void land?.remove();
  }, [map, colors.land, colors.outline]);

  useEffect(() => {
    if (!map) {
      return;
    }
    const middle = map.getCenter().lng;
    const inView = (lng: number) => middle + wrapLongitude(lng - middle);
    const named = !still && map.getZoom() >= NAMES_FROM_ZOOM;
    const layer = L.layerGroup(
      markers.map(marker =>
        drawMarker(marker, [marker.lat, inView(marker.lng)], {colors, named}),
      ),
    );
    if (here) {
      const ring = {radius: 14, color: colors.accent, interactive: false};
      layer.addLayer(L.circleMarker([here.lat, inView(here.lng)], ring));
    }
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, markers, here, colors, still]);

  return (
    <div
      ref={container}
      role="group"
      aria-label={props.label}
      style={{
        ...(still ? STILL : FILL),
        ...{'--page': colors.page, '--accent': colors.accent},
        background: colors.sea,
      }}
    />
  );
}
