import type { Platform } from 'src/platform';

import { DatePicker } from './DatePicker';
import {
  appearance,
  connectivity,
  crashReporter,
  keychain,
  splashScreen,
} from './device';
import { filePicker } from './filePicker';
import { fileSystem } from './fileSystem';
import { fileTransfer } from './fileTransfer';
import { location } from './location';
import { MapView } from './MapView';
import { PdfView } from './PdfView';
import { openInSystemViewer, shareSheet } from './shareSheet';
import { VideoView } from './VideoView';

export const browserPlatform: Platform = {
  // The preview server proxies /api, so the API needs no CORS headers.
  configuration: { apiUrl: `${window.location.origin}/api` },
  storage: window.localStorage,
  keychain,
  connectivity,
  location,
  crashReporter,
  splashScreen,
  appearance,
  DatePicker,
  filePicker,
  fileSystem,
  fileTransfer,
  fileViewers: { PdfView, VideoView, openInSystemViewer },
  shareSheet,
  MapView,
};
