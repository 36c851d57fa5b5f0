import { fireEvent, render, screen } from '@testing-library/react-native';
import type { Ref } from 'react';
import { Text } from 'react-native';

import type { ClubMapProps } from '../types';
import { GoogleClubMap } from './GoogleClubMap';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual<typeof import('react')>('react');
  const { View } = jest.requireActual<typeof import('react-native')>('react-native');
  function MapView({ ref, ...props }: { ref: Ref<unknown> }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: View, PROVIDER_GOOGLE: 'google' };
});

const props: ClubMapProps = {
  pins: [
    { id: 'oslo', label: 'Oslo Pokerklubb', lat: 59.91, lng: 10.75 },
    { id: 'bergen', label: 'Bergen Kortklubb', lat: 60.39, lng: 5.32 },
  ],
  selectedPinId: null,
  userPosition: null,
  colorScheme: 'light',
  insets: { top: 100, bottom: 0 },
  Pin: ({ isSelected }) => <Text>{isSelected ? 'Selected' : 'Pin'}</Text>,
  onSelectPin: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

test('uses the Google provider', async () => {
  await render(<GoogleClubMap {...props} />);

  expect(screen.getByTestId('map')).toHaveProp('provider', 'google');
});

test('draws only the selected pin as selected', async () => {
  await render(<GoogleClubMap {...props} selectedPinId="bergen" />);

  expect(screen.getByLabelText('Bergen Kortklubb')).toHaveTextContent('Selected');
  expect(screen.getByLabelText('Oslo Pokerklubb')).toHaveTextContent('Pin');
});

test('keeps a tapped pin selected when the map reports the same tap', async () => {
  await render(<GoogleClubMap {...props} />);

  await fireEvent.press(screen.getByLabelText('Bergen Kortklubb'));
  await fireEvent.press(screen.getByTestId('map'), { nativeEvent: { action: 'marker-press' } });

  expect(jest.mocked(props.onSelectPin).mock.calls).toEqual([['bergen']]);
});

test('clears the selection on a tap outside the pins', async () => {
  await render(<GoogleClubMap {...props} />);

  await fireEvent.press(screen.getByTestId('map'), { nativeEvent: { action: 'press' } });

  expect(props.onSelectPin).toHaveBeenCalledWith(null);
});

test('moves to the user once the map is ready', async () => {
  await render(<GoogleClubMap {...props} userPosition={{ lat: 63.43, lng: 10.39 }} />);
  expect(mockAnimateToRegion).not.toHaveBeenCalled();

  await fireEvent(screen.getByTestId('map'), 'mapReady');

  expect(mockAnimateToRegion).toHaveBeenCalledWith(
    expect.objectContaining({ latitude: 63.43, longitude: 10.39 }),
  );
});
