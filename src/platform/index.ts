import { createContext, useContext } from 'react';

import type {
  Configuration,
  Connectivity,
  CrashReporter,
  DatePicker,
  Keychain,
  KeyValueStorage,
  LocationProvider,
  SplashScreen,
  SystemAppearance,
} from './device';
import type {
  FilePicker,
  FileSystem,
  FileTransfer,
  FileViewers,
  ShareSheet,
} from './files';
import type { MapView } from './map';

export * from './device';
export * from './files';
export * from './map';

/** Every native capability of the app. The entry point passes it to `App`. */
export interface Platform {
  configuration: Configuration;
  storage: KeyValueStorage;
  keychain: Keychain;
  connectivity: Connectivity;
  location: LocationProvider;
  crashReporter: CrashReporter;
  splashScreen: SplashScreen;
  appearance: SystemAppearance;
  DatePicker: DatePicker;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  fileTransfer: FileTransfer;
  fileViewers: FileViewers;
  shareSheet: ShareSheet;
  /** `null` when the build has no Google Maps key. */
  MapView: MapView | null;
}

export const PlatformContext = createContext<Platform | null>(null);

export function usePlatform(): Platform {
  const platform = useContext(PlatformContext);
  if (!platform) {
    throw new Error('usePlatform requires a PlatformContext provider');
  }
  return platform;
}
