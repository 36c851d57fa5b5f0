import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Gradient, Icon, Text, useIsTextLarge } from '../../components/ui';
import { radii, spacing } from '../../theme';

export function PlayerCodeCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  return (
    <Card onPress={() => navigation.navigate('PlayerCode')} style={styles.card}>
      {!isTextLarge && (
        <Gradient style={styles.tile}>
          <Icon name="qr-code" size={28} color="onGradient" />
        </Gradient>
      )}
      <View style={styles.text}>
        <Text variant="cardTitle">{t('common.playerCode')}</Text>
        <Text variant="caption" color="textTertiary">
          {t('account.playerCodeHint')}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  text: { flex: 1, gap: spacing.xxs },
});
