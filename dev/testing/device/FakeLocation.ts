import type {
  LocationFix,
  LocationPermission,
  LocationProvider,
} from 'src/platform';

export class FakeLocation implements LocationProvider {
  permission: LocationPermission = 'blocked';
  /** The user's answer to the system prompt. */
  promptResult: LocationPermission = 'granted';
  /** A pending promise simulates a slow fix. */
  fix: LocationFix | null | Promise<LocationFix | null> = {
    lat: 51.5072,
    lng: -0.1276,
    at: new Date().toISOString(),
  };
  promptCount = 0;
  openSettingsCount = 0;

  getPermission = async () => this.permission;

  requestPermission = async () => {
    if (this.permission === 'requestable') {
      this.promptCount += 1;
      this.permission = this.promptResult;
    }
    return this.permission;
  };

  openSettings = async () => {
    this.openSettingsCount += 1;
  };

  getFix = async () => (this.permission === 'granted' ? this.fix : null);
}
