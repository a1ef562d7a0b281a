import { getErrorCode } from './errors';

export type DiagnosticEvent = { occurredAt: string; operation: string; description: string };

const MAX_FRAME_COUNT = 6;

/** Returns the type, code and calling functions. The message is omitted: it can quote form content. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return `Thrown ${typeof error}`;
  const frames = (error.stack ?? '').replace(error.message, '');
  const functionNames = Array.from(
    frames.matchAll(/^\s+at ([\w$.]+) \(/gm),
    ([, name]) => `at ${name}`
  );
  return [
    `${error.name} (${getErrorCode(error) ?? 'no code'})`,
    ...functionNames.slice(0, MAX_FRAME_COUNT),
    ...(error.cause === undefined ? [] : [`Caused by ${describeError(error.cause)}`]),
  ].join('\n');
}
