import type { Endpoint } from '@dental-shifts/domain/endpoint';
import type { Page } from '@dental-shifts/domain/paging';
import { Argument, InvalidArgumentError, type Command } from 'commander';
import { z } from 'zod';
import { formatOutput } from './format-output';
import { loadClient } from './session';

function createArgument(name: string, schema: z.ZodType): Argument {
  const { enum: choices, default: defaultValue } = z.toJSONSchema(schema, { io: 'input' });
  const argument = new Argument(defaultValue === undefined ? `<${name}>` : `[${name}]`, choices && 'one of');
  if (choices) return argument.choices(choices.map(String)).default(defaultValue);

  // The server validates too, but its message would not name the argument.
  return argument.argParser((value) => {
    const [issue] = schema.safeParse(value).error?.issues ?? [];
    if (issue) throw new InvalidArgumentError(issue.message);
    return value;
  });
}

function printPage({ items, nextCursor }: Page<unknown>): void {
  console.log(formatOutput(items));
  if (nextCursor) console.log(`\nFor the next page, add: --cursor ${nextCursor}`);
}

/** Adds a command that calls `endpoint` and prints its output. The endpoint's input fields are the arguments. */
export function addEndpointCommand(parent: Command, name: string, endpoint: Endpoint): void {
  const command = parent.command(name).description(endpoint.summary);
  const isPaged = 'cursor' in endpoint.input.shape;
  const fields = Object.entries<z.ZodType>(endpoint.input.shape).filter(([fieldName]) => fieldName !== 'cursor');
  for (const [fieldName, schema] of fields) command.addArgument(createArgument(fieldName, schema));
  if (isPaged) command.option('--cursor <cursor>', 'continue after the previous page');

  command.action(async () => {
    const input = Object.fromEntries(fields.map(([fieldName], index) => [fieldName, command.args[index]]));
    const client = await loadClient(command);
    const output = await client.call(endpoint, { ...input, ...command.opts() });
    if (isPaged) printPage(output as Page<unknown>);
    else console.log(output === undefined ? 'Done.' : formatOutput(output));
  });
}
