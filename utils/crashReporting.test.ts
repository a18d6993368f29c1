import * as Sentry from '@sentry/react-native';

import { filterBreadcrumb, scrubEvent, startCrashReporting } from './crashReporting';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

test('stays off without a DSN', () => {
  startCrashReporting(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('keeps a failed request without its query string', () => {
  const data = { method: 'GET', url: 'https://api.example.com/staff/search?query=rider@example.com', status_code: 500 };

  expect(filterBreadcrumb({ type: 'http', data })?.data).toEqual({
    ...data,
    url: 'https://api.example.com/staff/search',
  });
});

test.each([
  { type: 'http', data: { method: 'GET', url: 'https://api.example.com/vehicles', status_code: 200 } },
  { category: 'console', message: '123-45-6789' },
])('drops the breadcrumb %j', (breadcrumb) => {
  expect(filterBreadcrumb(breadcrumb)).toBeNull();
});

test('removes serialised objects from an event', () => {
  const event = scrubEvent({ type: undefined, extra: { __serialized__: { ssn: '123-45-6789' } } });

  expect(JSON.stringify(event)).not.toContain('6789');
});
