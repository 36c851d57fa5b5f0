import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMe } from '../lib/queries/me';
import { useSelectClub, useSelectedMembership } from '../lib/queries/memberships';
import { ClubLogo } from './ClubLogo';
import { Button, RadioRow, Sheet } from './ui';

export function ClubSwitcherSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { memberships } = useMe();
  const selectedMembership = useSelectedMembership();
  const selectClub = useSelectClub();

  return (
    <Sheet isOpen={isOpen} title={t('clubs.switchClub')} onClose={onClose}>
      <View role="radiogroup">
        {memberships.map(({ id, club, status }) => (
          <RadioRow
            key={id}
            title={club.name}
            subtitle={status === 'suspended' ? t('clubs.pausedTitle') : club.city}
            leading={<ClubLogo club={club} />}
            isSelected={id === selectedMembership?.id}
            onPress={() => {
              selectClub(club.id);
              onClose();
            }}
          />
        ))}
      </View>
      <Button
        label={t('clubs.joinAnother')}
        icon="add"
        variant="secondary"
        onPress={() => {
          onClose();
          navigation.navigate('JoinClub');
        }}
      />
    </Sheet>
  );
}
