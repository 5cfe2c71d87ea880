import Bugsnag from '@bugsnag/react-native';
import Geolocation from '@react-native-community/geolocation';
import * as DocumentPicker from '@react-native-documents/picker';
import * as DocumentViewer from '@react-native-documents/viewer';
import BlobUtil from 'react-native-blob-util';
import Config from 'react-native-config';
import * as ImagePicker from 'react-native-image-picker';
import * as SecureStore from 'react-native-keychain';
import Share from 'react-native-share';

import type { Platform } from 'src/platform';

import { appearance } from './appearance';
import { createConfiguration } from './configuration';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { DatePicker } from './DatePicker';
import { createDocumentPicker } from './documentPicker';
import { createFileSystem } from './fileSystem';
import { createFileTransfer } from './fileTransfer';
import { createKeychain } from './keychain';
import { createLocationProvider } from './location';
import { MapView } from './MapView';
import { createMediaPicker } from './mediaPicker';
import { PdfView } from './PdfView';
import { createShareSheet } from './shareSheet';
import { splashScreen } from './splashScreen';
import { createStorage } from './storage';
import { createSystemViewer } from './systemViewer';
import { VideoView } from './VideoView';

export function createNativePlatform(): Platform {
  // Created first, so that it reports a failure of the other adapters.
  const crashReporter = createCrashReporter(Bugsnag, Config.BUGSNAG_API_KEY);
  const storage = createStorage();
  const fileSystem = createFileSystem(BlobUtil.fs);

  return {
    configuration: createConfiguration(Config.API_URL, __DEV__),
    storage,
    keychain: createKeychain(SecureStore, storage),
    connectivity: createConnectivity(),
    location: createLocationProvider(Geolocation),
    crashReporter,
    splashScreen,
    appearance,
    DatePicker,
    filePicker: {
      ...createDocumentPicker(DocumentPicker, fileSystem),
      ...createMediaPicker(ImagePicker, fileSystem),
    },
    fileSystem,
    fileTransfer: createFileTransfer(BlobUtil, fileSystem),
    fileViewers: {
      PdfView,
      VideoView,
      ...createSystemViewer(DocumentViewer, fileSystem),
    },
    shareSheet: createShareSheet(Share, fileSystem),
    // Mounting Google Maps without a key crashes on both platforms.
    MapView: Config.GOOGLE_MAPS_API_KEY ? MapView : null,
  };
}
