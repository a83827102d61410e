import type {Position} from '../model/geo';

export type Unsubscribe = () => void;

/** Any call may reject: a row too large to read, a full database or disk. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Clock {
  now(): number;
  /** How far the phone's own time zone is ahead of UTC. */
  utcOffsetMinutes(): number;
  onForeground(listener: () => void): Unsubscribe;
}

export type PermissionName = 'location' | 'notifications';

export interface Permissions {
  /** Never shows a prompt. */
  isGranted(name: PermissionName): Promise<boolean>;
  /** Shows the system's prompt, and resolves to whether it was granted. */
  request(name: PermissionName): Promise<boolean>;
  openSettings(name: PermissionName): Promise<void>;
}

export interface Locator {
  /** Call only with permission. Rejects when location is off or finds no fix. */
  locate(): Promise<Position>;
}

export interface CompassListener {
  /** `heading` is where the top of the phone points, clockwise from north. */
  onHeading(heading: number, lowAccuracy: boolean): void;
  /** There is no sensor, or it has said nothing. A heading may still follow. */
  onAbsent(): void;
}

export interface Compass {
  /** Never asks for a permission. */
  watch(listener: CompassListener): Unsubscribe;
}

export interface Notice {
  title: string;
  body: string;
  /** What Android's settings call these notifications. */
  channelName: string;
}

export interface TimedNotice extends Notice {
  id: string;
  at: number;
}

export interface Notifier {
  scheduledIds(): Promise<string[]>;
  /** Replaces any with the same id. One whose time has just passed is skipped. */
  schedule(notices: TimedNotice[]): Promise<void>;
  /** Cancels just these triggers. Notifications already shown stay. */
  cancel(ids: string[]): Promise<void>;
  showNow(notice: Notice): Promise<void>;
  /** False while Android withholds exact alarms. */
  isExact(): Promise<boolean>;
  openExactSettings(): Promise<void>;
  /** Runs after Android delivers a notice while the app is not in front. */
  onBackgroundDelivery(task: () => Promise<void>): void;
}

export interface Haptics {
  tap(): void;
  /** Lasts up to 600 ms. A `tap` in that time would cut it short. */
  long(): void;
}

export interface Links {
  /** Decides which map and store links are used. */
  platform: 'android' | 'ios';
  /** Rejects when no app can open it. */
  open(url: string): Promise<void>;
  share(text: string): Promise<void>;
}
