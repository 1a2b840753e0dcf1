import type { ComponentType } from 'react';

import type { BrewTimeline, Chime } from '../domain/brewTimeline';
import type { ThemePreference } from '../domain/settings';
import type { AnalyticsSink } from './analytics/analyticsEvents';

export type RemoveListener = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** `exactAlarmDenied` means that Android allows notifications but not exact alarms. */
export type AlertPermissionStatus = 'granted' | 'denied' | 'exactAlarmDenied' | 'undetermined';

export interface AlertSchedule {
  permissionStatus: AlertPermissionStatus;
  /** The `atMs` of each alert that also sounds in the foreground. The app plays no chime for them. */
  foregroundAudibleTimesMs: number[];
}

export interface StepAlerts {
  /** Replaces all pending and displayed alerts. Schedules none unless permission is granted. */
  scheduleAlerts(timeline: BrewTimeline): Promise<AlertSchedule>;
  cancelAllAlerts(): Promise<void>;
  getPermissionStatus(): Promise<AlertPermissionStatus>;
  requestPermission(): Promise<AlertPermissionStatus>;
  /** Opens the system settings page of the permission that is missing. */
  openPermissionSettings(): Promise<void>;
  addPressListener(listener: () => void): RemoveListener;
}

export interface LiveActivity {
  /** Starts or updates the activity of `timeline.brewId` and ends every other one. */
  syncActivity(timeline: BrewTimeline): Promise<void>;
  /** Ends every activity of the app. */
  endActivity(): Promise<void>;
}

export interface StepFeedback {
  triggerHaptic(): Promise<void>;
  playChime(chime: Chime): Promise<void>;
  /** Interrupts earlier speech. `languageTag` is a BCP 47 tag such as `pt-BR`. */
  speakText(text: string, languageTag: string): Promise<void>;
  /** Passes `text` to the screen reader, if one is running. */
  announceText(text: string): Promise<void>;
}

export interface WakeLock {
  acquireLock(): Promise<void>;
  releaseLock(): Promise<void>;
}

/** iOS's `inactive` state counts as foreground. */
export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `listener` only when `isForeground` changes. */
  addForegroundListener(listener: (isForeground: boolean) => void): RemoveListener;
}

export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  /** An ISO 3166-1 alpha-2 code such as `DE`. */
  regionCode: string;
  uses24HourClock: boolean;
}

export interface DeviceInfo {
  getAppVersion(): string;
  getDeviceModel(): string;
  getLocale(): DeviceLocale;
}

export interface SystemAppearance {
  /** Applies the theme to what the system draws: the keyboard, dialogs and the share sheet. */
  applyTheme(theme: ThemePreference): void;
}

export interface Connectivity {
  isConnected(): Promise<boolean>;
}

export interface ShareSheet {
  /** Also resolves when the user cancels. */
  shareText(message: string): Promise<void>;
}

export interface MailLink {
  /** Rejects when no app opens the `mailto:` URL. */
  openMailUrl(url: string): Promise<void>;
}

export interface PickedFile {
  sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface BackupFile {
  /** Offers `text` as a JSON file through the share sheet. */
  shareFile(fileName: string, text: string): Promise<'shared' | 'canceled'>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface SplashScreen {
  hideSplash(): Promise<void>;
}

export interface DatePickerProps {
  isVisible: boolean;
  /** Local dates in the form YYYY-MM-DD. */
  date: string;
  maximumDate: string;
  languageTag: string;
  isDark: boolean;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(date: string): void;
  onCancel(): void;
}

/** Everything that exists only on a phone. Each entry point passes its own implementation. */
export interface AppServices {
  storage: KeyValueStorage;
  stepAlerts: StepAlerts;
  /** Null where the platform has no Live Activities. */
  liveActivity: LiveActivity | null;
  stepFeedback: StepFeedback;
  wakeLock: WakeLock;
  appLifecycle: AppLifecycle;
  deviceInfo: DeviceInfo;
  systemAppearance: SystemAppearance;
  connectivity: Connectivity;
  shareSheet: ShareSheet;
  mailLink: MailLink;
  backupFile: BackupFile;
  splashScreen: SplashScreen;
  /** Null in the release, which sends nothing. */
  analyticsSink: AnalyticsSink | null;
  DatePicker: ComponentType<DatePickerProps>;
}
