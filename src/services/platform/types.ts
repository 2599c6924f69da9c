import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { Storage } from 'redux-persist';
import type { Unsubscribe } from '../events';

export type SqlValue = string | number | Uint8Array | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows. A BLOB is an `ArrayBuffer` or a `Uint8Array`. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  open(name: string, encryptionKey: string): Promise<SqlConnection>;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Hashing {
  /** A slow key derivation, as hexadecimal. */
  hashPin(pin: string, salt: string): Promise<string>;
  createRandomHex(byteCount: number): string;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

interface DeviceIdentity {
  getLabel(): Promise<string>;
}

export interface CrashReporter {
  report(error: unknown): void;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface ApiTransport {
  sendRequest: AxiosAdapter;
  openSocket(url: string, handlers: SocketHandlers): Socket;
}

export interface DatePickerProps {
  /** `YYYY-MM-DD`. */
  date: string;
  title: string;
  onPick(date: string): void;
  onDismiss(): void;
}

/** What forms and network calls need, in the staff app and in the portal. */
export interface BaseServices {
  transport: ApiTransport;
  clock: Clock;
  crashReporter: CrashReporter;
  DatePicker: ComponentType<DatePickerProps>;
}

export interface CoreServices extends BaseServices {
  sql: SqlDriver;
  secureStorage: SecureStorage;
  /** Unencrypted; holds no health data. */
  preferenceStorage: Storage;
  hashing: Hashing;
  connectivity: Connectivity;
  deviceIdentity: DeviceIdentity;
  /** Prefills the sign-in screen. */
  defaultServerUrl: string;
}
