import { useNavigation } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useEffect } from 'react';

import { useAppServices, usePreference } from '../lib/appContext';

/** Matches a URL that ends in `/join/<code>`, before any query or fragment. */
const INVITATION_URL_PATTERN = /^[^?#]*\/join\/([a-z0-9]{4}-?[a-z0-9]{4})\/?(?:[?#]|$)/i;

/**
 * Stores the code of a `klover://join/<code>` link, so that it outlasts onboarding and a restart.
 * Every other URL is ignored. The preferences must have loaded.
 */
export function useInvitationLinkListener(): void {
  const { preferences } = useAppServices();

  useEffect(() => {
    function storeInviteCode(url: string | null) {
      const code = url?.match(INVITATION_URL_PATTERN)?.[1];
      if (code) preferences.setState({ pendingInviteCode: code });
    }

    void Linking.getInitialURL().then(storeInviteCode);
    const subscription = Linking.addEventListener('url', ({ url }) => storeInviteCode(url));
    return () => subscription.remove();
  }, [preferences]);
}

/** Opens Join club with the stored code filled in. Call it from a screen of the member's stack. */
export function usePendingInvitation(): void {
  const navigation = useNavigation();
  const { preferences } = useAppServices();
  const code = usePreference('pendingInviteCode');

  useEffect(() => {
    if (code === null) return;
    navigation.navigate('JoinClub', { code }, { pop: true, merge: true });
    preferences.setState({ pendingInviteCode: null });
  }, [code, navigation, preferences]);
}
