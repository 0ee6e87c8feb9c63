import type { Outcome } from '@/types/outcome';

export type FailureKind =
  /** No answer came in time. */
  | 'unreachable'
  /** An error status, or an answer that is not the one asked for. */
  | 'server'
  /** The location needs a session that the app does not have. */
  | 'denied'
  | 'gone'
  /** The location's content breaks the rules of the venue file. */
  | 'invalid'
  | 'tooLarge';

export class Failure extends Error {
  constructor(
    readonly kind: FailureKind,
    /** The status and JSON body, when an Edge Function refused. */
    readonly answer?: { status: number; body: unknown },
  ) {
    super(kind);
  }
}

export function failureKind(error: unknown): FailureKind {
  return error instanceof Failure ? error.kind : 'server';
}

/** Turns work that throws into the outcome that services return. */
export async function attempt<T>(work: () => Promise<T>): Promise<Outcome<T, Failure>> {
  try {
    return { ok: true, value: await work() };
  } catch (error) {
    return { ok: false, failure: error instanceof Failure ? error : new Failure('server') };
  }
}

/** The query library learns of a failure by a throw. */
export function valueOf<T>(outcome: Outcome<T, Failure>): T {
  if (!outcome.ok) throw outcome.failure;
  return outcome.value;
}

/** True for faults of the connection or the server, which trying again may cure. */
export function isPassing(kind: FailureKind): boolean {
  return kind === 'unreachable' || kind === 'server';
}
