import { createStore } from 'zustand/vanilla';

const PROBE_INTERVAL_MS = 5000;

interface ConnectivityOptions {
  /** Sends a cheap request, whose outcome must reach `setServerReachable`. */
  probe: () => Promise<unknown>;
  onReconnect: () => void;
}

/**
 * The app is offline while the phone has no network, or since a request got no response. The second
 * case is Wi-Fi that connects but carries nothing, whose end only a request can detect.
 */
export class Connectivity {
  readonly store = createStore(() => ({ isOffline: false }));

  private readonly options: ConnectivityOptions;
  private hasNetwork = true;
  private isServerReachable = true;
  private isStopped = false;
  private probeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: ConnectivityOptions) {
    this.options = options;
  }

  setHasNetwork(hasNetwork: boolean): void {
    // A network that has just returned has not failed a request yet.
    if (hasNetwork && !this.hasNetwork) this.isServerReachable = true;
    this.hasNetwork = hasNetwork;
    this.updateState();
  }

  setServerReachable(isServerReachable: boolean): void {
    this.isServerReachable = isServerReachable;
    this.updateState();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.probeTimer);
  }

  private updateState(): void {
    if (this.isStopped) return;
    clearTimeout(this.probeTimer);
    if (this.hasNetwork && !this.isServerReachable) {
      this.probeTimer = setTimeout(
        () => this.options.probe().catch(() => undefined),
        PROBE_INTERVAL_MS,
      );
    }

    const isOffline = !this.hasNetwork || !this.isServerReachable;
    if (isOffline === this.store.getState().isOffline) return;
    this.store.setState({ isOffline });
    if (!isOffline) this.options.onReconnect();
  }
}
