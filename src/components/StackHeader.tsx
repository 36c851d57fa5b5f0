import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Header, type HeaderProps } from './Header';
import { IconButton } from './ui';

/** The header of a stack screen, with a back button. */
export function StackHeader(props: Omit<HeaderProps, 'leading'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Header
      {...props}
      leading={
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      }
    />
  );
}
