import { createStore } from 'zustand/vanilla';

const PROBE_INTERVAL_MS = 5000;

/** When only some requests get a response, each catch-up ends in another reconnect. */
const MIN_RECONNECT_INTERVAL_MS = 5000;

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
  private nextReconnectAt = 0;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private probeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: ConnectivityOptions) {
    this.options = options;
  }

  setHasNetwork(hasNetwork: boolean): void {
    // A network that has just returned has not failed a request yet.
    if (hasNetwork && !this.hasNetwork) {
      this.isServerReachable = true;
      this.nextReconnectAt = 0;
    }
    this.hasNetwork = hasNetwork;
    this.updateState();
  }

  setServerReachable(isServerReachable: boolean): void {
    this.isServerReachable = isServerReachable;
    this.updateState();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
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
    clearTimeout(this.reconnectTimer);
    if (!isOffline) this.scheduleReconnect();
  }

  private scheduleReconnect(): void {
    // The limit keeps a change of the phone's clock from lengthening the delay.
    const delayMs = Math.min(this.nextReconnectAt - Date.now(), MIN_RECONNECT_INTERVAL_MS);
    if (delayMs > 0) this.reconnectTimer = setTimeout(() => this.reportReconnect(), delayMs);
    else this.reportReconnect();
  }

  private reportReconnect(): void {
    this.nextReconnectAt = Date.now() + MIN_RECONNECT_INTERVAL_MS;
    this.options.onReconnect();
  }
}
