/** The result of work that is expected to fail at times. */
export type Outcome<T, F> = { ok: true; value: T } | { ok: false; failure: F };
