import * as Sentry from '@sentry/react-native';

import type { BuildSettings } from '../buildSettings';
import type { CrashReporter } from '../system';

import { redactEvent } from './redactEvent';

const MAX_BREADCRUMB_COUNT = 20;

export function createCrashReporter({ sentryDsn, variant }: BuildSettings): CrashReporter {
  if (!sentryDsn) return { reportError: () => undefined, recordNavigation: () => undefined };

  let breadcrumbs: Sentry.Breadcrumb[] = [];
  Sentry.init({
    dsn: sentryDsn,
    environment: variant,
    // A native crash report bypasses `beforeSend`. This limit reaches both native SDKs, so they
    // record no taps and no request URLs; the app keeps its own breadcrumbs instead.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    beforeSend: (event, hint) => ({ ...redactEvent(event, hint.originalException), breadcrumbs }),
  });

  return {
    reportError: (error) => {
      Sentry.captureException(error);
    },
    recordNavigation: (routeName) => {
      const breadcrumb = {
        category: 'navigation',
        message: routeName,
        timestamp: Date.now() / 1000,
      };
      breadcrumbs = [...breadcrumbs, breadcrumb].slice(-MAX_BREADCRUMB_COUNT);
    },
  };
}
