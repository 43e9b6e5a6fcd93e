import type { ComponentType } from 'react';

import type { Position } from '@/types/api';

import type { LocalFile, Transport } from './api/transport';
import type { MapDependencies } from './map/mapDependencies';

/** Everything that the app takes from its platform. Each entry point creates one and passes it to AppRoot. */
export interface Dependencies {
  /** Undefined in a build without a server address, which then asks for one on Sign-in. */
  apiBaseUrl: string | undefined;
  appVersion: string;
  transport: Transport;
  connectivity: Connectivity;
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  fileStore: FileStore;
  fileSharing: FileSharing;
  photoPicker: PhotoPicker;
  location: LocationService;
  haptics: Haptics;
  map: MapDependencies;
  /** Resolves to undefined when the user cancels. */
  pickDocument: () => Promise<PickedDocument | undefined>;
  openSettings: () => Promise<void>;
  createId: () => string;
  DatePicker: ComponentType<DatePickerProps>;
}

export interface Connectivity {
  /** Calls listener with the current state and after each change. Returns the unsubscribe function. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

/** Keys may contain only letters, digits, ".", "-" and "_". Values must stay below 2 KB. */
export type SecureStore = Pick<KeyValueStore, 'getItem' | 'setItem' | 'removeItem'>;

/** Files that outlive the app process. Store names, never URIs: the directory moves when iOS updates the app. */
export interface FileStore {
  saveFile: (name: string, sourceUri: string) => Promise<void>;
  getFileUri: (name: string) => Promise<string | undefined>;
  deleteFile: (name: string) => Promise<void>;
  /** Deletes viewed photos, exports and copies of picked files. Saved files stay. */
  deleteCachedFiles: () => Promise<void>;
}

export interface FileSharing {
  shareCsv: (fileName: string, content: Uint8Array<ArrayBuffer>) => Promise<void>;
  sharePdf: (fileName: string, html: string) => Promise<void>;
}

/** "blocked" means that the system no longer shows the prompt, so only Settings can grant access. */
export type PermissionState = 'granted' | 'undetermined' | 'denied' | 'blocked';

export type PhotoSource = 'camera' | 'gallery';

export interface PhotoPicker {
  getPermission: (source: PhotoSource) => Promise<PermissionState>;
  requestPermission: (source: PhotoSource) => Promise<PermissionState>;
  /** Resolves to temporary URIs of JPEG files of at most 1600 px, or to none when the user cancels. */
  pickPhotos: (source: PhotoSource, maxCount: number) => Promise<string[]>;
  /** The photos of a pick during which Android destroyed the app. */
  recoverPhotos: () => Promise<string[]>;
}

export interface LocationFix extends Position {
  accuracyMetres: number | undefined;
}

export interface LocationService {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
  /** Takes a new fix, never a cached one. Rejects when the position is unavailable. */
  getCurrentFix: () => Promise<LocationFix>;
  /** Calls listener as the device moves, and never prompts. Returns the unsubscribe function. */
  watchFixes: (listener: (fix: LocationFix) => void) => () => void;
}

export interface Haptics {
  signalSuccess: () => void;
  signalWarning: () => void;
  signalSelection: () => void;
}

/** A calendar that is open while it is mounted. Dates are YYYY-MM-DD. */
export interface DatePickerProps {
  label: string;
  initialDate: string;
  onPick: (date: string) => void;
  onDismiss: () => void;
}

export interface PickedDocument extends LocalFile {
  sizeBytes: number | undefined;
}
