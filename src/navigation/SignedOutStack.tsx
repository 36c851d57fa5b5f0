import { NavigationContainer } from '@react-navigation/native';

import { SignInScreen } from '../screens/onboarding/SignInScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { Stack, STACK_OPTIONS, useNavigationTheme } from './stack';

const EXPIRED_STATE = {
  routes: [{ name: 'Welcome' }, { name: 'SignIn', params: { isExpired: true } }],
};

export function SignedOutStack({ isExpired }: { isExpired: boolean }) {
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      initialState={isExpired ? EXPIRED_STATE : undefined}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
