import type {
  Connectivity,
  CrashReporter,
  Keychain,
  SplashScreen,
  SystemAppearance,
} from 'src/platform';

const REFRESH_TOKEN_KEY = 'preview.keychain.refreshToken';

export const keychain: Keychain = {
  getRefreshToken: async () => localStorage.getItem(REFRESH_TOKEN_KEY),
  setRefreshToken: async refreshToken =>
    localStorage.setItem(REFRESH_TOKEN_KEY, refreshToken),
  removeRefreshToken: async () => localStorage.removeItem(REFRESH_TOKEN_KEY),
};

export const connectivity: Connectivity = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    notifyListener();
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};

export const appearance: SystemAppearance = {
  setColorScheme(scheme) {
    document.documentElement.style.colorScheme =
      scheme === 'system' ? 'light dark' : scheme;
  },
};

export const crashReporter: CrashReporter = {
  setUserId() {},
  // Raises the error as uncaught, which also fails an end-to-end test.
  reportError: error => window.reportError(error),
};

export const splashScreen: SplashScreen = { async hide() {} };
