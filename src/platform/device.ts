import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export interface Configuration {
  /** Base URL of the API, without a trailing slash. */
  apiUrl: string;
}

/** Synchronous storage for values that are not secret. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export interface Keychain {
  getRefreshToken(): Promise<string | null>;
  setRefreshToken(refreshToken: string): Promise<void>;
  removeRefreshToken(): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and after every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** `blocked` can only be changed in the system settings. */
export type LocationPermission = 'granted' | 'requestable' | 'blocked';

export interface LocationFix {
  lat: number;
  lng: number;
  /** ISO 8601 instant at which the position was measured. */
  at: string;
}

export interface LocationProvider {
  /** Never shows a system prompt. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  openSettings(): Promise<void>;
  /**
   * Resolves to a fix at most two minutes old, or to `null` without permission
   * or after the timeout. Never shows a system prompt and never rejects.
   */
  getFix(): Promise<LocationFix | null>;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: Error): void;
}

export interface SystemAppearance {
  /** Makes the keyboard and system sheets follow the app's theme. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
}

export interface SplashScreen {
  hide(): Promise<void>;
}

export interface DatePickerProps {
  value: Date;
  mode: 'date' | 'datetime';
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange(value: Date): void;
}

/** An inline picker, which the app renders in its own sheet. */
export type DatePicker = ComponentType<DatePickerProps>;
