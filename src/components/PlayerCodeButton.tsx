import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from './ui';

export function PlayerCodeButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="qr-code-outline"
      label={t('common.playerCode')}
      onPress={() => navigation.navigate('PlayerCode')}
    />
  );
}
