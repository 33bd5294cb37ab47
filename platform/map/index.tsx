import {useEffect, useRef} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import ClusteringMap from 'react-native-map-clustering';
import NativeMap, {Marker, type LatLng} from 'react-native-maps';
import {wrapLongitude, type Position, type Region} from '../../models/geo';
import type {MapMarker, MapProps} from './props';

export {canShowMap} from '../buildSettings';

/** The library rebuilds its clusters on each change, so it gets only this many. */
export const PINS_THE_MAP_CLUSTERS = 300;

const toLatLng = ({lat, lng}: Position) => ({latitude: lat, longitude: lng});

const toNative = (region: Region) => ({
  ...toLatLng(region),
  latitudeDelta: region.latSpan,
  longitudeDelta: region.lngSpan,
});

// The clustering library reads `coordinate` and `cluster` from its children.
function Pin(props: {
  marker: MapMarker;
  colors: MapProps['colors'];
  coordinate: LatLng;
  cluster: boolean;
}) {
  const {marker, colors, coordinate} = props;
  return (
    <Marker
      coordinate={coordinate}
      accessibilityLabel={marker.label}
      pinColor={marker.minor ? colors.outline : colors.brand}
      anchor={marker.badge ? CENTRE : undefined}
      tracksViewChanges={false}
      onPress={marker.onPress}>
      {marker.badge ? (
        <View style={[styles.cluster, {backgroundColor: colors.brand}]}>
          <Text
            allowFontScaling={false}
            style={[styles.count, {color: colors.onBrand}]}>
            {marker.badge}
          </Text>
        </View>
      ) : null}
    </Marker>
  );
}

export function WorldMap(props: MapProps) {
  const {focus, markers, colors, still, onMoved, onPress} = props;
  const map = useRef<NativeMap>(null);
  useEffect(() => map.current?.animateToRegion(toNative(focus)), [focus]);
  // Clusters that were made already must not be counted as one pin each.
  const allPins = markers.every(({badge}) => !badge);

  return (
    <ClusteringMap
      mapRef={ref => void (map.current = ref as unknown as NativeMap)}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={props.label}
      pointerEvents={still ? 'none' : 'auto'}
      liteMode={still}
      initialRegion={toNative(focus)}
      userInterfaceStyle={props.dark ? 'dark' : 'light'}
      showsUserLocation={!!props.here}
      showsMyLocationButton={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      animationEnabled={false}
      clusterColor={colors.brand}
      clusterTextColor={colors.onBrand}
      onPress={({nativeEvent: {coordinate}}) =>
        onPress?.({lat: coordinate.latitude, lng: coordinate.longitude})
      }
      onRegionChangeComplete={region =>
        onMoved?.({
          lat: region.latitude,
          lng: wrapLongitude(region.longitude),
          latSpan: region.latitudeDelta,
          // Android reports a negative width across the date line.
          lngSpan:
            region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0),
        })
      }>
      {markers.map(marker => (
        <Pin
          key={marker.key}
          marker={marker}
          colors={colors}
          coordinate={toLatLng(marker)}
          cluster={allPins && markers.length > 1}
        />
      ))}
    </ClusteringMap>
  );
}

const CENTRE = {x: 0.5, y: 0.5};

const styles = StyleSheet.create({
  cluster: {
    width: 44,
    height: 44,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: {fontSize: 12, fontWeight: '700'},
});
