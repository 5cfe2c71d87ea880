import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import type { ApiStandIn } from 'dev/testing/api';
import { createMemoryStorage } from 'dev/testing/memoryStorage';
import type { LocalFile, Platform } from 'src/platform';

import { FakeFiles } from './FakeFiles';
import { FakeLocation } from './FakeLocation';
import {
  FakeDatePicker,
  FakeMapView,
  FakePdfView,
  FakeVideoView,
} from './views';

/** A phone for one test. Its state outlives a restart of the app. */
export class FakeDevice {
  readonly platform: Platform;
  readonly location = new FakeLocation();
  readonly files = new FakeFiles();
  readonly storedValues = new Map<string, string>();
  readonly sharedFiles: LocalFile[] = [];
  readonly sharedLinks: { url: string; title: string }[] = [];
  readonly openedFiles: LocalFile[] = [];
  readonly reportedErrors: Error[] = [];
  refreshToken: string | null = null;
  crashReportUserId: string | null = null;
  colorScheme = 'system';
  hasSystemViewer = true;
  isSplashScreenVisible = true;

  private isOnline = true;
  private readonly connectivityListeners = new Set<(value: boolean) => void>();
  private readonly appStateListeners = new Set<
    (status: AppStateStatus) => void
  >();

  constructor(private readonly api: ApiStandIn) {
    this.platform = this.createPlatform();
    AppState.currentState = 'active';
    jest
      .mocked(AppState.addEventListener)
      .mockImplementation((_type, listener) => {
        this.appStateListeners.add(listener);
        return { remove: () => this.appStateListeners.delete(listener) };
      });
  }

  /** Airplane mode: also cuts the connections to the API. */
  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.api.setReachable(isOnline);
    act(() => {
      this.connectivityListeners.forEach(listener => listener(isOnline));
    });
  }

  setAppState(status: AppStateStatus): void {
    AppState.currentState = status;
    act(() => {
      this.appStateListeners.forEach(listener => listener(status));
    });
  }

  private createPlatform(): Platform {
    return {
      configuration: { apiUrl: this.api.url },
      storage: createMemoryStorage(this.storedValues),
      keychain: {
        getRefreshToken: async () => this.refreshToken,
        setRefreshToken: async refreshToken => {
          this.refreshToken = refreshToken;
        },
        removeRefreshToken: async () => {
          this.refreshToken = null;
        },
      },
      connectivity: {
        subscribe: listener => {
          this.connectivityListeners.add(listener);
          listener(this.isOnline);
          return () => this.connectivityListeners.delete(listener);
        },
      },
      location: this.location,
      crashReporter: {
        setUserId: userId => (this.crashReportUserId = userId),
        reportError: error => this.reportedErrors.push(error),
      },
      splashScreen: {
        hide: async () => {
          this.isSplashScreenVisible = false;
        },
      },
      appearance: { setColorScheme: scheme => (this.colorScheme = scheme) },
      DatePicker: FakeDatePicker,
      filePicker: this.files.picker,
      fileSystem: this.files.system,
      fileTransfer: this.files.transfer,
      fileViewers: {
        PdfView: FakePdfView,
        VideoView: FakeVideoView,
        openInSystemViewer: async file => {
          this.openedFiles.push(file);
          return this.hasSystemViewer;
        },
      },
      shareSheet: {
        shareFile: async file => {
          this.sharedFiles.push(file);
        },
        shareLink: async link => {
          this.sharedLinks.push(link);
        },
      },
      MapView: FakeMapView,
    };
  }
}
