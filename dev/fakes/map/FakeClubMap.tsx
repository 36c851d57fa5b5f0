import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import {
  GestureDetector,
  useExclusiveGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';

import type { ClubMapProps, Coordinates } from '../../../src/adapters/types';
import { norwaySize, projectCoordinates, projectCountries } from './countries';

const palettes = {
  light: { sea: '#CFE4EE', norway: '#F9FBF6', land: '#E4EBE3', border: '#C2CFC6', text: '#3B4F48' },
  dark: { sea: '#0C1C24', norway: '#2A3F38', land: '#182622', border: '#38504A', text: '#C2D2CC' },
};
const pinBoxSize = 44;
const margin = 20;
const zoomRange = { min: 1, max: 32 };
const userZoom = 2;

/** `x` and `y` are the projected point at the center. At zoom 1, all of Norway is visible. */
function createCamera(userPosition: Coordinates | null) {
  return userPosition
    ? { ...projectCoordinates(userPosition), zoom: userZoom, userPosition }
    : { x: norwaySize.width / 2, y: norwaySize.height / 2, zoom: zoomRange.min, userPosition };
}

/** Draws country outlines instead of Google's tiles. It can be dragged, and zoomed by buttons. */
export function FakeClubMap(props: ClubMapProps) {
  const { pins, selectedPinId, userPosition, colorScheme, insets, Pin, onSelectPin } = props;
  const [countries] = useState(projectCountries);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [camera, setCamera] = useState(() => createCamera(userPosition));
  if (camera.userPosition !== userPosition) setCamera(createCamera(userPosition));

  const palette = palettes[colorScheme];
  const visibleHeight = size.height - insets.top - insets.bottom;
  const scale =
    camera.zoom *
    Math.min(
      (size.width - 2 * margin) / norwaySize.width,
      (visibleHeight - 2 * margin) / norwaySize.height,
    );
  const originX = size.width / 2 - camera.x * scale;
  const originY = insets.top + visibleHeight / 2 - camera.y * scale;

  function getBoxStyle(coordinates: Coordinates) {
    const { x, y } = projectCoordinates(coordinates);
    const offset = pinBoxSize / 2;
    return [styles.box, { left: originX + x * scale - offset, top: originY + y * scale - offset }];
  }

  function multiplyZoom(factor: number) {
    const zoom = Math.min(zoomRange.max, Math.max(zoomRange.min, camera.zoom * factor));
    setCamera({ ...camera, zoom });
  }

  const pan = usePanGesture({
    disableReanimated: true,
    onUpdate: ({ changeX, changeY }) =>
      setCamera((last) => ({ ...last, x: last.x - changeX / scale, y: last.y - changeY / scale })),
  });
  const tap = useTapGesture({ disableReanimated: true, onActivate: () => onSelectPin(null) });
  const gesture = useExclusiveGestures(pan, tap);

  return (
    <View
      style={[styles.map, { backgroundColor: palette.sea }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {scale > 0 && (
        <>
          <GestureDetector gesture={gesture}>
            <View collapsable={false}>
              <Svg width={size.width} height={size.height}>
                <G
                  transform={`translate(${originX} ${originY}) scale(${scale})`}
                  stroke={palette.border}
                  strokeWidth={0.6 / scale}
                  strokeLinejoin="round"
                >
                  {countries.map(({ name, path }) => (
                    <Path
                      key={name}
                      d={path}
                      fill={name === 'Norway' ? palette.norway : palette.land}
                    />
                  ))}
                </G>
              </Svg>
            </View>
          </GestureDetector>
          {pins.map((pin) => (
            <Pressable
              key={pin.id}
              role="button"
              aria-label={pin.label}
              onPress={() => onSelectPin(pin.id)}
              style={[getBoxStyle(pin), pin.id === selectedPinId && styles.selected]}
            >
              <Pin isSelected={pin.id === selectedPinId} />
            </Pressable>
          ))}
          {userPosition && (
            <View style={[getBoxStyle(userPosition), styles.untouchable]}>
              <View style={styles.userDot} />
            </View>
          )}
          <View style={[styles.zoom, { bottom: insets.bottom + margin }]}>
            {[
              { symbol: '+', label: 'Zoom in', factor: 2 },
              { symbol: '−', label: 'Zoom out', factor: 1 / 2 },
            ].map(({ symbol, label, factor }) => (
              <Pressable
                key={label}
                role="button"
                aria-label={label}
                onPress={() => multiplyZoom(factor)}
                style={[styles.zoomButton, { backgroundColor: palette.norway }]}
              >
                <Text style={[styles.zoomSymbol, { color: palette.text }]}>{symbol}</Text>
              </Pressable>
            ))}
          </View>
        </>
      )}
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  box: { ...centered, position: 'absolute', width: pinBoxSize, height: pinBoxSize },
  selected: { zIndex: 1 },
  untouchable: { pointerEvents: 'none' },
  userDot: {
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    backgroundColor: '#1A73E8',
    boxShadow: '0 0 0 6px rgba(26, 115, 232, 0.2)',
  },
  zoom: { position: 'absolute', right: margin, gap: 8 },
  zoomButton: {
    ...centered,
    width: 40,
    height: 40,
    borderRadius: 20,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.15)',
  },
  zoomSymbol: { fontSize: 22 },
});
