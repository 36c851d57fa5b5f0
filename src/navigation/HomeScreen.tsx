import { PushPrompt } from '../screens/me/notifications/PushPrompt';
import { HomeTabs } from './HomeTabs';
import { usePendingInvitation } from './invitationLinks';
import { useNotificationTaps } from './useNotificationTaps';

/** The bottom of the member's stack, which stays mounted under every other screen. */
export function HomeScreen() {
  useNotificationTaps();
  usePendingInvitation();
  return (
    <>
      <HomeTabs />
      <PushPrompt />
    </>
  );
}
