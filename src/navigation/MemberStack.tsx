import { NavigationContainer } from '@react-navigation/native';

import { useSelectedMembership } from '../lib/queries/memberships';
import { usePrefetchClubContent } from '../lib/queries/prefetch';
import { useSendReadMarks } from '../lib/queries/readMarks';
import { useLocalState } from '../lib/session/sessionContext';
import { ClubFinderScreen } from '../screens/clubs/ClubFinderScreen';
import { JoinClubScreen } from '../screens/clubs/JoinClubScreen';
import { BreakAlertScheduler } from '../screens/live/BreakAlertScheduler';
import { FullScreenClockScreen } from '../screens/live/FullScreenClockScreen';
import { AboutScreen } from '../screens/me/AboutScreen';
import { EditProfileScreen } from '../screens/me/EditProfileScreen';
import { NotificationSettingsScreen } from '../screens/me/notifications/NotificationSettingsScreen';
import { PlayerCodeScreen } from '../screens/me/PlayerCodeScreen';
import { PreferencesScreen } from '../screens/me/PreferencesScreen';
import { ThreadScreen } from '../screens/messages/ThreadScreen';
import { LeaderboardScreen } from '../screens/results/LeaderboardScreen';
import { ResultsScreen } from '../screens/results/ResultsScreen';
import { CashNightDetailScreen } from '../screens/schedule/CashNightDetailScreen';
import { TournamentDetailScreen } from '../screens/schedule/TournamentDetailScreen';
import { ThemeProvider } from '../theme';
import { HomeScreen } from './HomeScreen';
import { Stack, STACK_OPTIONS, useNavigationTheme } from './stack';

const JOIN_STEP_STATE = {
  routes: [{ name: 'Home' }, { name: 'JoinClub', params: { isOnboarding: true } }],
};

export function MemberStack() {
  const membership = useSelectedMembership();
  const isJoinStepPending = useLocalState((state) => state.isJoinStepPending) && !membership;
  const navigationTheme = useNavigationTheme();
  usePrefetchClubContent();
  useSendReadMarks();

  return (
    <ThemeProvider brandColor={membership?.club.brandColor ?? null}>
      <NavigationContainer
        theme={navigationTheme}
        initialState={isJoinStepPending ? JOIN_STEP_STATE : undefined}
      >
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="JoinClub" component={JoinClubScreen} />
          <Stack.Screen
            name="ClubFinder"
            component={ClubFinderScreen}
            // From iOS 26, a swipe anywhere goes back by default, which competes with panning the map.
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="Preferences" component={PreferencesScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="TournamentDetail" component={TournamentDetailScreen} />
          <Stack.Screen name="CashNightDetail" component={CashNightDetailScreen} />
          <Stack.Screen
            name="FullScreenClock"
            component={FullScreenClockScreen}
            options={{ animation: 'fade', autoHideHomeIndicator: true }}
          />
          <Stack.Screen name="Thread" component={ThreadScreen} />
          <Stack.Screen name="Results" component={ResultsScreen} />
          <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
          <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
          <Stack.Screen
            name="PlayerCode"
            component={PlayerCodeScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
        </Stack.Navigator>
      </NavigationContainer>
      <BreakAlertScheduler />
    </ThemeProvider>
  );
}
