/** Characters that a terminal obeys, or that reorder the text around them. */
const UNPRINTABLE = /[\p{Cc}\u2028-\u202e\u2066-\u2069]/gu;

/** The escapes are JSON's, so a line of JSON keeps its meaning. */
const printable = (line: string): string =>
  line.replace(UNPRINTABLE, (found) => `\\u${found.charCodeAt(0).toString(16).padStart(4, '0')}`);

// A reader that has seen enough, such as `head`, closes the pipe.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') fail(error);
});
process.stderr.on('error', () => undefined);

/** Prints exactly one line, whatever a location's names hold. */
export const print = (line: string): void => console.log(printable(line));

export const printError = (line: string): void => console.error(printable(line));

/** Ends a command with the error's message, which may have several lines, and no stack. */
export function fail({ message }: Error): void {
  message.split('\n').forEach(printError);
  process.exitCode = 1;
}
