import { escapeForTerminal } from '../core/terminal';

function formatListItem(item: unknown): string[] {
  return formatLines(item).map((line, index) => (index === 0 ? `- ${line}` : `  ${line}`));
}

function formatField([name, value]: [string, unknown]): string[] {
  const lines = formatLines(value);
  const isList = Array.isArray(value) && value.length > 0;
  return lines.length === 1 && !isList
    ? [`${name}: ${lines.join('')}`]
    : [`${name}:`, ...lines.map((line) => `  ${line}`)];
}

/** Each line of a multi-line text gets a bar, so that a user's text cannot imitate a field or another item. */
function formatText(text: string): string[] {
  const lines = text.split(/\r?\n/).map(escapeForTerminal);
  return lines.length === 1 ? lines : lines.map((line) => `| ${line}`);
}

function formatLines(value: unknown): string[] {
  if (value === null) return ['(none)'];
  if (Array.isArray(value)) return value.length === 0 ? ['(none)'] : value.flatMap(formatListItem);
  if (typeof value === 'object') return Object.entries(value).flatMap(formatField);
  return typeof value === 'string' ? formatText(value) : [JSON.stringify(value)];
}

/** Formats a JSON value as indented `name: value` lines that are safe to print in a terminal. */
export function formatOutput(value: unknown): string {
  return formatLines(value).join('\n');
}
