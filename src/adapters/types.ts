import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface GoogleSignIn {
  /** Resolves with null when the member cancels, and rejects when the sign-in fails. */
  requestIdToken(): Promise<string | null>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. An unknown state is connected. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface DatePickerProps {
  /** The initial selection, as `YYYY-MM-DD`. */
  value: string;
  maximumDate: Date;
  /** A BCP 47 language tag. */
  locale: string;
  colorScheme: 'light' | 'dark';
  onChange(value: string): void;
  /** Called when a picker that is a system dialog closes. An inline picker never calls it. */
  onClose(): void;
}

export type PushCategory = 'schedule' | 'live' | 'news' | 'messages' | 'application';

export type PushTarget =
  'schedule' | 'tournament' | 'cashNight' | 'live' | 'results' | 'news' | 'thread' | 'application';

export interface PushData {
  category: PushCategory;
  clubId: string;
  target: PushTarget;
  targetId: string | null;
}

export interface PushNotification {
  title: string;
  body: string;
  data: PushData;
  /** True when the member tapped the notification, false when it only arrived. */
  isOpened: boolean;
}

export interface DeviceToken {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushGateway {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Creates or renames the Android channels. Must precede `requestPermission`. */
  setChannels(names: Record<PushCategory, string>): Promise<void>;
  /** May reject, or never settle, on a device without push credentials. */
  getDeviceToken(): Promise<DeviceToken>;
  /** Starts presenting and reporting the notifications that are sent to `token`. */
  register(token: string): Promise<void>;
  /** Removes the app's delivered notifications from the lock screen and the notification list. */
  dismissAll(): Promise<void>;
  /** Also reports the tap that launched the app, once. */
  onReceive(handler: (notification: PushNotification) => void): Unsubscribe;
}

export interface LocalNotification {
  title: string;
  body: string;
  data: PushData;
  /** The delivery time on the phone's clock. */
  date: Date;
}

export interface LocalNotifications {
  /**
   * Android delivers late without the exact-alarm permission. If it is missing, this opens its
   * system screen and resolves on return. Otherwise, and on iOS, it resolves at once.
   */
  requestExactDelivery(): Promise<void>;
  /** Cancels every scheduled notification, then schedules `notifications`. */
  replaceAll(notifications: LocalNotification[]): Promise<void>;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface MapPin extends Coordinates {
  id: string;
  label: string;
}

export interface ClubMapProps {
  pins: MapPin[];
  selectedPinId: string | null;
  /** The map moves here whenever the object changes. It shows all of Norway while this is null. */
  userPosition: Coordinates | null;
  colorScheme: 'light' | 'dark';
  /** The heights that other views cover. */
  insets: { top: number; bottom: number };
  Pin: ComponentType<{ isSelected: boolean }>;
  /** Called with null for a tap outside the pins. */
  onSelectPin(pinId: string | null): void;
}

export interface LocationProvider {
  /** Never prompts. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  getPosition(): Promise<Coordinates>;
}

export interface Display {
  maximizeBrightness(): Promise<void>;
  /** Undoes `maximizeBrightness`, and does nothing without it. */
  restoreBrightness(): Promise<void>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  lockOrientation(orientation: 'portrait' | 'landscape'): Promise<void>;
  /** Sets the scheme of what the system draws: dialogs, switches, menus and scroll indicators. */
  setAppearance(appearance: 'light' | 'dark' | 'system'): void;
}

export interface Haptics {
  playTap(): void;
  playAlert(): void;
}

export interface CalendarEvent {
  title: string;
  startDate: Date;
  endDate: Date;
  location?: string;
  notes?: string;
}

/** Screens of the operating system and of other apps. */
export interface SystemApps {
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  openAddress(address: string): Promise<void>;
  openCalendarForm(event: CalendarEvent): Promise<void>;
  shareJsonFile(fileName: string, content: string): Promise<void>;
  /** Deletes the copies that `shareJsonFile` has left on the phone. */
  removeSharedFiles(): Promise<void>;
}

/** Everything that the app needs from the device. An entry point passes one of these to `App`. */
export interface Adapters {
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  googleSignIn: GoogleSignIn;
  network: NetworkMonitor;
  push: PushGateway;
  localNotifications: LocalNotifications;
  location: LocationProvider;
  display: Display;
  haptics: Haptics;
  systemApps: SystemApps;
  /** Shown for as long as it is mounted: inline on iOS, and as the system dialog on Android. */
  DatePicker: ComponentType<DatePickerProps>;
  /** Null when no Maps key is configured. */
  ClubMap: ComponentType<ClubMapProps> | null;
}

export interface AppConfig {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  version: string;
  privacyPolicyUrl: string | null;
  termsUrl: string | null;
  supportUrl: string | null;
}
