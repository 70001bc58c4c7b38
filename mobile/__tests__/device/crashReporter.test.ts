import { DomainError } from '@bargemark/domain';
import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from '../../core/device/expo/crashReporter';

// The real SDK runs. Only `init` is wrapped, to hand it a transport that sends nothing.
jest.mock('@sentry/react-native', () => {
  // The SDK starts an interval at import, which would keep Jest running.
  jest.useFakeTimers();
  return { ...jest.requireActual('@sentry/react-native'), init: jest.fn() };
});

const SETTINGS = { variant: 'staging', sentryDsn: 'http://key@localhost:9/1' };
const SURVEY_CONTENT = 'Delta Grain 1927.17';

function startReporter() {
  let reporter;
  const envelope = new Promise((resolve) => {
    Sentry.init.mockImplementation((options) =>
      jest.requireActual('@sentry/react-native').init({
        ...options,
        enableNativeNagger: false,
        // This development-only integration sends stack traces to Metro.
        integrations: (defaults) => defaults.filter(({ name }) => name !== 'DebugSymbolicator'),
        transport: () => ({ send: async (sent) => resolve(sent), flush: async () => true }),
      }),
    );
    reporter = createCrashReporter(SETTINGS);
  });
  return { reporter, envelope };
}

function getEvent([, [[, event]]]) {
  return event;
}

beforeEach(() => {
  jest.useRealTimers();
  Sentry.init.mockReset();
  Sentry.getIsolationScope().clear();
});

test('does not start Sentry without a DSN', () => {
  const reporter = createCrashReporter({ ...SETTINGS, sentryDsn: '' });

  reporter.reportError(new Error('Failure'));

  expect(Sentry.init).not.toHaveBeenCalled();
});

test("sends an error's type, code and stack", async () => {
  const { reporter, envelope } = startReporter();

  reporter.reportError(new DomainError('negative_cargo', SURVEY_CONTENT));

  const event = getEvent(await envelope);
  expect(event).toMatchObject({
    environment: 'staging',
    tags: { errorCode: 'negative_cargo' },
    exception: { values: [{ type: 'DomainError' }] },
  });
  expect(event.exception.values[0].stacktrace.frames).not.toHaveLength(0);
});

test.each([
  [
    'a domain error',
    new DomainError('calculation_changed', SURVEY_CONTENT, {
      changedFigure: { signedTonnes: 1927.17 },
    }),
  ],
  ['an SQL error', new Error(`near "${SURVEY_CONTENT}": syntax error`)],
  ['an HTTP error', Object.assign(new Error('Failure'), { config: { data: SURVEY_CONTENT } })],
  ["an error's cause", new Error('Failure', { cause: new Error(SURVEY_CONTENT) })],
  ['a message that resembles a stack', new Error(`remarks is:\n${SURVEY_CONTENT} t/m3`)],
  ['a thrown string', SURVEY_CONTENT],
  ['a thrown object', { remarks: SURVEY_CONTENT, [SURVEY_CONTENT]: true }],
])('sends no survey content from %s', async (_, error) => {
  const { reporter, envelope } = startReporter();

  reporter.reportError(error);

  expect(JSON.stringify(await envelope)).not.toMatch(/Delta Grain|\b1927\.17\b/);
});

test('sends no survey content that an integration adds to the event', async () => {
  const { envelope } = startReporter();

  Sentry.captureEvent({
    message: SURVEY_CONTENT,
    breadcrumbs: [{ category: 'touch', message: SURVEY_CONTENT }],
    request: { data: SURVEY_CONTENT },
    contexts: { response: { body: SURVEY_CONTENT } },
  });

  expect(JSON.stringify(await envelope)).not.toContain(SURVEY_CONTENT);
});

test('sends route names as the only breadcrumbs', async () => {
  const { reporter, envelope } = startReporter();
  reporter.recordNavigation('SurveyEditor');
  Sentry.addBreadcrumb({ category: 'xhr', data: { url: '/geocode?lat=51.45&lng=6.74' } });

  reporter.reportError(new Error('Failure'));

  expect(getEvent(await envelope).breadcrumbs).toEqual([
    { category: 'navigation', message: 'SurveyEditor', timestamp: expect.any(Number) },
  ]);
});

test('turns off the breadcrumbs and sessions of the native SDKs', () => {
  createCrashReporter(SETTINGS);

  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ maxBreadcrumbs: 0, enableAutoSessionTracking: false }),
  );
});
