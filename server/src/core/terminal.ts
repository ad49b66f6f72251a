/** Control characters other than the line feed, Unicode line separators, and marks that reorder text. */
const UNSAFE_CHARACTER = /(?!\n)[\p{Control}\p{Bidi_Control}\u2028\u2029]/gu;

/** Makes visible every character that a terminal would interpret instead of print. */
export function escapeForTerminal(text: string): string {
  return text.replace(UNSAFE_CHARACTER, (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

function describeError(error: unknown): string {
  // Node reports a refused connection to a host with several addresses this way, with an empty message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join(', ');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}

/** Ends a command with the error's message and causes. An operator has no use for the stack trace. */
export function exitWithError(error: unknown): never {
  console.error(escapeForTerminal(describeError(error)));
  process.exit(1);
}
