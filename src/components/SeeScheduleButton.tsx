import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from './ui';

/** The next action of a screen that has nothing to show. */
export function SeeScheduleButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('schedule.seeSchedule')}
      icon="calendar-outline"
      variant="secondary"
      onPress={() => navigation.navigate('Home', { screen: 'Schedule' }, { pop: true })}
    />
  );
}
