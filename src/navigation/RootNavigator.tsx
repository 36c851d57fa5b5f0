import { QueryClientProvider } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppFailure } from '../components/AppFailure';
import { Header } from '../components/Header';
import { QueryContent } from '../components/QueryContent';
import { Screen } from '../components/Screen';
import { useAppServices } from '../lib/appContext';
import { usePushSetup } from '../lib/push/usePushSetup';
import { useMeQuery } from '../lib/queries/me';
import { SessionContext } from '../lib/session/sessionContext';
import { ProfileSetupScreen } from '../screens/onboarding/ProfileSetupScreen';
import { useInvitationLinkListener } from './invitationLinks';
import { MemberStack } from './MemberStack';
import { SignedOutStack } from './SignedOutStack';

export function RootNavigator() {
  const { t } = useTranslation();
  const { sessionManager } = useAppServices();
  const state = useStore(sessionManager.store);
  useInvitationLinkListener();

  switch (state.status) {
    case 'loading':
      return null;
    case 'unreadable':
      return (
        <AppFailure
          message={t('common.sessionUnreadableMessage')}
          onRetry={() => sessionManager.restore()}
        />
      );
    case 'signedOut':
      return <SignedOutStack isExpired={state.isExpired} />;
    case 'signedIn':
      return (
        <SessionContext value={state.session}>
          <QueryClientProvider client={state.session.queryClient}>
            <SignedInNavigator />
          </QueryClientProvider>
        </SessionContext>
      );
  }
}

/** The profile decides the step, so an interrupted onboarding resumes where it stopped. */
function SignedInNavigator() {
  const { t } = useTranslation();
  const meQuery = useMeQuery();
  usePushSetup();

  if (!meQuery.data) {
    return (
      <Screen>
        <Header title={t('common.appName')} />
        <QueryContent query={meQuery}>{() => null}</QueryContent>
      </Screen>
    );
  }
  return meQuery.data.profile.displayName === null ? <ProfileSetupScreen /> : <MemberStack />;
}
