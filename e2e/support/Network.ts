import type { Page, Route, WebSocketRoute } from '@playwright/test';

import { apiUrl, appUrl } from './addresses.ts';

type State = 'online' | 'offline' | 'silent';

/** Controls what the app's requests and sockets reach. */
export class Network {
  private state: State = 'online';
  private readonly sockets = new Set<WebSocketRoute>();
  private readonly stalledRequests: Route[] = [];

  private constructor(private readonly page: Page) {}

  static async install(page: Page): Promise<Network> {
    const network = new Network(page);
    await page.route(`${apiUrl}/**`, (route) => network.routeRequest(route));
    await page.routeWebSocket(/\/live\b/, (socket) => network.routeSocket(socket));
    // An installed app loads without a network, so the preview's own files stay available.
    await page.route(`${appUrl}/**`, async (route) =>
      network.state === 'offline'
        ? route.fulfill({ response: await route.fetch() })
        : route.fallback(),
    );
    return network;
  }

  /** Airplane mode: the device reports no connection, requests fail and sockets close. */
  async goOffline(): Promise<void> {
    this.state = 'offline';
    await this.page.context().setOffline(true);
    await this.closeSockets();
  }

  /** A link that carries nothing: the device reports a connection, and no response arrives. */
  goSilent(): void {
    this.state = 'silent';
  }

  async goOnline(): Promise<void> {
    this.state = 'online';
    await this.closeSockets();
    await Promise.all(this.stalledRequests.splice(0).map((route) => route.abort()));
    await this.page.context().setOffline(false);
  }

  /**
   * Changes the result of every API request whose path matches `pathPattern`: it never gets a
   * response, fails without one, or gets a problem document. Returns a function that undoes this.
   */
  async overrideRequests(
    pathPattern: RegExp,
    result: 'stall' | 'abort' | { status: number; code: string },
  ): Promise<() => Promise<void>> {
    const isMatch = (url: URL) => url.origin === apiUrl && pathPattern.test(url.pathname);
    await this.page.route(isMatch, async (route) => {
      if (result === 'stall') return;
      if (result === 'abort') return route.abort();
      const json = { type: 'about:blank', title: result.code, ...result };
      return route.fulfill({
        status: result.status,
        contentType: 'application/problem+json',
        json,
      });
    });
    return () => this.page.unroute(isMatch);
  }

  private async routeRequest(route: Route) {
    if (this.state === 'silent') this.stalledRequests.push(route);
    else await route.fallback();
  }

  private async routeSocket(socket: WebSocketRoute) {
    if (this.state === 'offline') return socket.close();
    this.sockets.add(socket);
    if (this.state === 'silent') return;
    socket.connectToServer().onMessage((message) => {
      if (this.state === 'online') socket.send(message);
    });
  }

  private async closeSockets() {
    const sockets = [...this.sockets];
    this.sockets.clear();
    await Promise.all(sockets.map((socket) => socket.close()));
  }
}
