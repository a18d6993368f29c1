import * as Sentry from '@sentry/react-native';

/** Keeps failed requests only, without their query strings. Console and touch breadcrumbs can hold typed text. */
export function filterBreadcrumb(breadcrumb: Sentry.Breadcrumb): Sentry.Breadcrumb | null {
  if (breadcrumb.type !== 'http' || !breadcrumb.data) return null;
  const { method, url, status_code } = breadcrumb.data;
  if (status_code >= 200 && status_code < 400) return null;
  return { ...breadcrumb, data: { method, url: String(url).split('?')[0], status_code } };
}

/** Removes the fields in which the SDK serialises arbitrary objects, such as a rejected request. */
export function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return { ...event, extra: undefined, request: undefined, user: undefined };
}

export function startCrashReporting(dsn: string | undefined): void {
  if (dsn) Sentry.init({ dsn, sendDefaultPii: false, beforeBreadcrumb: filterBreadcrumb, beforeSend: scrubEvent });
}
