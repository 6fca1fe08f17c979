/** Crashlytics has no web version. */
export const reportError = (error: unknown): void => console.error(error);
