import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient, IconButton, SegmentedControl, Watermark } from '../../components/ui';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '../../theme';
import { useDarkStatusBar } from './useDarkStatusBar';

const MODES = ['map', 'list'] as const;

export type FinderMode = (typeof MODES)[number];

/** The height below the status bar. */
export const TOOLBAR_HEIGHT = spacing.sm + MIN_TOUCH_SIZE + spacing.lg;

interface Props {
  mode: FinderMode;
  /** Floats the controls. Otherwise they sit on the gradient of a header. */
  isOverMap: boolean;
  onChangeMode: (mode: FinderMode) => void;
  onLocate: () => void;
}

export function FinderToolbar({ mode, isOverMap, onChangeMode, onLocate }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { scheme } = useTheme();
  const variant = isOverMap ? 'floating' : 'onGradient';
  useDarkStatusBar(isOverMap && scheme === 'light');

  return (
    <View style={[styles.toolbar, { paddingTop: insets.top + spacing.sm }]}>
      {!isOverMap && (
        <Gradient style={styles.background}>
          <Watermark size={250} position={{ top: -30, right: -70 }} />
        </Gradient>
      )}
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        variant={variant}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.modes}>
        <SegmentedControl
          options={MODES.map((value) => ({ value, label: t(`finder.modes.${value}`) }))}
          value={mode}
          variant={variant}
          onChange={onChangeMode}
        />
      </View>
      <IconButton icon="locate" label={t('finder.locate')} variant={variant} onPress={onLocate} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
    pointerEvents: 'box-none',
  },
  background: { position: 'absolute', inset: 0, overflow: 'hidden' },
  modes: { flex: 1 },
});
