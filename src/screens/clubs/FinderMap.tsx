import { useState, type ComponentType, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ClubMapProps } from '../../adapters/types';
import { createStyles, radii, shadows, spacing, useTheme } from '../../theme';
import { ClubPin } from './ClubPin';
import type { FinderClub } from './distance';
import { TOOLBAR_HEIGHT } from './FinderToolbar';

interface Props extends Pick<ClubMapProps, 'selectedPinId' | 'userPosition' | 'onSelectPin'> {
  ClubMap: ComponentType<ClubMapProps>;
  clubs: FinderClub[];
  /** The content of the panel over the map's lower edge. */
  children: ReactNode;
}

/** Fills the screen, under the toolbar. */
export function FinderMap({ ClubMap, clubs, children, ...mapProps }: Props) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const [panelHeight, setPanelHeight] = useState(0);

  return (
    <View style={styles.container}>
      <ClubMap
        {...mapProps}
        pins={clubs.map(({ id, name, city, lat, lng }) => ({
          id,
          lat,
          lng,
          label: `${name}, ${city}`,
        }))}
        colorScheme={scheme}
        insets={{ top: insets.top + TOOLBAR_HEIGHT, bottom: panelHeight }}
        Pin={ClubPin}
      />
      <View
        onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
        style={styles.panel}
      >
        <ScrollView
          bounces={false}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { position: 'absolute', inset: 0 },
  panel: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    maxHeight: '60%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.outline}, ${shadows.raised}`,
  },
  content: { gap: spacing.md, padding: spacing.xl },
}));
