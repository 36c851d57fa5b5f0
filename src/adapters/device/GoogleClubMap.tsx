import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import type { ClubMapProps, MapPin } from '../types';

const norwayRegion = { latitude: 65.3, longitude: 17, latitudeDelta: 14, longitudeDelta: 26 };
const userRegionSize = { latitudeDelta: 3, longitudeDelta: 6 };
const pinDrawTimeMs = 500;

interface ClubMarkerProps extends Pick<ClubMapProps, 'Pin' | 'onSelectPin'> {
  pin: MapPin;
  isSelected: boolean;
}

function ClubMarker({ pin, isSelected, Pin, onSelectPin }: ClubMarkerProps) {
  // The map copies a tracked marker's view on every frame, so tracking ends once it is drawn.
  const [isTracked, setIsTracked] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracked(false), pinDrawTimeMs);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: pin.lat, longitude: pin.lng }}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={isSelected ? 1 : 0}
      accessibilityLabel={pin.label}
      tracksViewChanges={isTracked}
      stopPropagation
      onPress={() => onSelectPin(pin.id)}
    >
      <Pin isSelected={isSelected} />
    </Marker>
  );
}

/** Mounting this in a build without a Maps key crashes the app on Android. */
export function GoogleClubMap(props: ClubMapProps) {
  const { pins, selectedPinId, userPosition, colorScheme, insets, Pin, onSelectPin } = props;
  const mapRef = useRef<MapView>(null);
  // Camera moves and padding are lost, or throw, before the native map is ready.
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || !userPosition) return;
    const { lat, lng } = userPosition;
    mapRef.current?.animateToRegion({ latitude: lat, longitude: lng, ...userRegionSize });
  }, [isReady, userPosition]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={styles.map}
      initialRegion={norwayRegion}
      mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
      userInterfaceStyle={colorScheme}
      showsUserLocation={userPosition !== null}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onSelectPin(null);
      }}
    >
      {pins.map((pin) => {
        const isSelected = pin.id === selectedPinId;
        return (
          <ClubMarker
            key={`${pin.id}/${isSelected}`}
            pin={pin}
            isSelected={isSelected}
            Pin={Pin}
            onSelectPin={onSelectPin}
          />
        );
      })}
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
