import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import type { Me, Message, NewsPost } from '../lib/api/types';
import { enterText, openTab, press } from './interactions';
import { MessageServer } from './messageServer';
import { serveNews } from './newsApi';
import { advanceTime, TestApp } from './testApp';

interface Content extends Partial<Me> {
  posts?: NewsPost[];
  /** Oldest first. */
  messages?: Message[];
}

/** Returns an app, not yet launched, whose API serves news and messages. */
export function createContentApp({ posts = [], messages = [], ...me }: Content = {}) {
  const app = new TestApp(me);
  serveNews(app.api, posts);
  return { app, server: new MessageServer(app, messages) };
}

export async function launchOnNews(content: Content): Promise<TestApp> {
  const { app } = createContentApp(content);
  await app.launch();
  await openTab('News');
  return app;
}

export async function openThread(clubName = 'Oslo Pokerklubb'): Promise<void> {
  await openTab('Messages');
  await press(new RegExp(clubName));
}

/** Opens the Oslo thread, with the socket connected. */
export async function launchOnThread(content: Content = {}) {
  const { app, server } = createContentApp(content);
  await app.launch();
  await app.connect();
  await openThread();
  return { app, server };
}

export async function sendMessage(text: string): Promise<void> {
  await enterText('Message the club', text);
  await press('Send');
}

/** Scrolls the list of the screen that is in front to `offset`. Jest's items are 100 pt high. */
export async function scrollList(offset: number): Promise<void> {
  const scrollView = screen.container
    .queryAll((element) => element.type === 'RCTScrollView' && !isHiddenFromAccessibility(element))
    .at(-1);
  if (!scrollView) throw new Error('The screen in front has no scroll view.');
  await fireEvent.scroll(scrollView, {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: offset + 900 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await advanceTime(100);
}
