import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Schedule: undefined;
  Live: { tournamentId: string } | undefined;
  News: { postId?: string } | undefined;
  Messages: undefined;
  Me: undefined;
};

export type StackParamList = {
  Welcome: { errorCode: 'birth_date_required' | 'under_age' } | undefined;
  SignIn: { birthDate?: string; isExpired?: boolean } | undefined;
  Home: NavigatorScreenParams<TabParamList> | undefined;
  JoinClub: { code?: string; isOnboarding?: boolean } | undefined;
  ClubFinder: { clubId: string } | undefined;
  EditProfile: undefined;
  Preferences: undefined;
  About: undefined;
  TournamentDetail: { clubId: string; tournamentId: string };
  CashNightDetail: { clubId: string; cashNightId: string };
  FullScreenClock: { clubId: string; tournamentId: string };
  Thread: { clubId: string };
  PlayerCode: undefined;
  Results: undefined;
  /** A null `season` is the most recently published one. */
  Leaderboard: { clubId: string; season: string | null };
  NotificationSettings: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

// React Navigation reads this interface to type `useNavigation`.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
