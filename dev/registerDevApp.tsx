import { registerRootComponent } from 'expo';

import type { Adapters, AppConfig } from '../src/adapters/types';
import { App } from '../src/App';
import { NotificationBanner } from './fakes/NotificationBanner';
import type { NotificationCenter } from './fakes/notificationCenter';
import { SignInPrompt } from './fakes/SignInPrompt';

/** Registers the app below the views that stand in for the operating system and for Google. */
export function registerDevApp(config: AppConfig, adapters: Adapters, center: NotificationCenter) {
  registerRootComponent(() => (
    <>
      <App config={config} adapters={adapters} />
      <NotificationBanner center={center} />
      <SignInPrompt />
    </>
  ));
}
