import { useNavigation } from '@react-navigation/native';

import { useSelectClub } from '../lib/queries/memberships';

/** Returns a function that selects a club and goes to its schedule. */
export function useOpenClub(): (clubId: string) => void {
  const navigation = useNavigation();
  const selectClub = useSelectClub();
  return (clubId) => {
    selectClub(clubId);
    navigation.navigate('Home', { screen: 'Schedule' }, { pop: true });
  };
}
