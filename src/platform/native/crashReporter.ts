import type Bugsnag from '@bugsnag/react-native';
import type { Breadcrumb, Event } from '@bugsnag/react-native';

import type { CrashReporter } from 'src/platform';

import { getErrorCode } from './errorCode';

/** Bugsnag copies a thrown value that is not an `Error` into these sections. */
const THROWN_VALUE_SECTIONS = [
  'notify()',
  'ErrorUtils globalHandler',
  'promise rejection tracking',
  'error cause',
];

/** The native side starts Bugsnag only with an `apiKey`, and so must this. */
export function createCrashReporter(
  bugsnag: typeof Bugsnag,
  apiKey: string | undefined,
): CrashReporter {
  if (!apiKey) {
    return { setUserId: () => {}, reportError: () => {} };
  }

  bugsnag.start({ onBreadcrumb: redactBreadcrumb, onError: redactEvent });

  return {
    setUserId: userId => bugsnag.setUser(userId ?? undefined),
    reportError: error => bugsnag.notify(error),
  };
}

/** Keeps only requests, without the query string, which holds search text. */
function redactBreadcrumb(breadcrumb: Breadcrumb): boolean {
  if (breadcrumb.type !== 'request') {
    return false;
  }
  const { method, status, duration, url } = breadcrumb.metadata;
  const [urlWithoutQuery] = String(url).split('?');
  breadcrumb.metadata = { method, status, duration, url: urlWithoutQuery };
  return true;
}

/** Any message can quote user input, so only class, code and stack are sent. */
function redactEvent(event: Event): void {
  const code = getErrorCode(event.originalError);
  event.errors.forEach((error, index) => {
    error.errorMessage = index === 0 && code ? `code=${code}` : '[redacted]';
  });
  THROWN_VALUE_SECTIONS.forEach(section => event.clearMetadata(section));
}
