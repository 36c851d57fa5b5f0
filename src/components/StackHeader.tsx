import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Header, type HeaderProps } from './Header';
import { IconButton } from './ui';

/** The header of a stack screen, with a back button. */
export function StackHeader(props: Omit<HeaderProps, 'leading'>) {
  return <Header {...props} leading={<BackButton />} />;
}

export function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />
  );
}
