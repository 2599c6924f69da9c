import Bugsnag, { type Event } from '@bugsnag/react-native';
import type { CrashReporter } from '../types';

/** An error's message can quote a record, so a report keeps only its class and stack trace. */
export function removeHealthData(event: Pick<Event, 'errors' | 'breadcrumbs' | 'context'>): void {
  for (const error of event.errors) {
    error.errorMessage = '';
  }
  event.breadcrumbs = [];
  event.context = undefined;
}

/** Reports nothing without `apiKey`. The native projects start Bugsnag with the same key. */
export function createCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) {
    return { report: () => undefined };
  }
  Bugsnag.start({ onError: removeHealthData });
  return { report: error => Bugsnag.notify(error instanceof Error ? error : new Error()) };
}
