/** For a longer search, set FUZZ_SEED and FUZZ_RUNS_PER_FIELD. */
import { hasJsonBody, listPathParameters, type Endpoint } from '@dental-shifts/domain/endpoint';
import fc from 'fast-check';
import { expect } from 'vitest';
import { ALL_CASES } from './all-cases';
import { test } from './scenario-test';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS_PER_FIELD ?? 2);

const UNKNOWN_ID = '3f2b8c1e-7a4d-4e9b-8c2f-5d6e7f8a9b0c';
const EXTREME_VALUES: unknown[] = Object.values({
  types: [undefined, null, true, [], [[]], [null], {}, { length: 1e9 }, Array(1000).fill(0)],
  numbers: [0, -1, 1, 0.5, 5.5, 90, -180, 5e-324, 32_768, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308, 'NaN', 'Infinity'],
  texts: ['', ' ', 'a\0b', 'password\0', 'a\ud800', '\udc00', '😀'.repeat(20), 'x'.repeat(2000), 'x'.repeat(70_000)],
  syntax: ["' OR 1=1 --", '%', '\\', '../..', 'a\r\nBcc: b@example.com', '<b>', '__proto__', 'constructor'],
  dates: ['2027-02-30', '0000-00-00', '0000-01-01', '2000-01-01', '2099-12-31', '9999-12-31', '2027-03-14'],
  times: ['00:00', '02:30', '23:59', '24:00', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999Z'],
  locations: ['00000', '99999', '96799', '09001', 'America/Nowhere', 'Pacific/Kiritimati', 'GU'],
  ids: [UNKNOWN_ID, UNKNOWN_ID.toUpperCase(), '00000000-0000-0000-0000-000000000000', [UNKNOWN_ID, UNKNOWN_ID]],
  cursors: [
    '_',
    '1_1',
    ...['', '0', '-1', '0.5', '4102444800000', '1e99'].map((sortKey) => `${sortKey}_${UNKNOWN_ID}`),
  ],
}).flat();

type Input = Record<string, unknown>;

function listFieldPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([name, child]) => [
    [name],
    ...listFieldPaths(child).map((path) => [name, ...path]),
  ]);
}

function replaceField(input: Input, path: string[], value: unknown) {
  const copy = structuredClone(input);
  const parent = path.slice(0, -1).reduce((object, name) => object[name] as Input, copy);
  parent[path.at(-1)!] = value;
  return copy;
}

/** A lone surrogate has no percent-encoding, so it can travel only in JSON. */
function isEncodable(endpoint: Endpoint, [name]: string[], value: unknown) {
  const isInJson = hasJsonBody(endpoint) && !listPathParameters(endpoint).includes(name!);
  return isInJson || !/\p{Surrogate}/u.test(String(value));
}

/** Half of the inputs pass the schema, if any can, because only those reach the handler and the database. */
function createInputArbitrary(endpoint: Endpoint, validInput: Input, path: string[]) {
  const randomValues = fc.sample(fc.oneof(fc.string({ unit: 'binary' }), fc.double(), fc.integer()), {
    seed: SEED,
    numRuns: 10,
  });
  const inputs = [...EXTREME_VALUES, ...randomValues]
    .filter((value) => isEncodable(endpoint, path, value))
    .map((value) => replaceField(validInput, path, value));
  const acceptedInputs = inputs.filter((input) => endpoint.input.safeParse(input).success);
  const groups = [inputs, acceptedInputs].filter((group) => group.length > 0);
  return fc.oneof(...groups.map((group) => fc.constantFrom(...group)));
}

for (const [caseIndex, { name, endpoint, allowedCallers, conflictCallers, buildInput }] of ALL_CASES.entries()) {
  const fieldNames = Object.keys(endpoint.input.shape);
  if (fieldNames.length === 0) continue;

  test(`${name} never responds with 5xx when one field is malformed`, async ({ scenario, sendRequest }) => {
    const caller = allowedCallers[0] ?? conflictCallers[0]!;
    const omittedFields = Object.fromEntries(fieldNames.map((fieldName) => [fieldName, undefined]));
    const validInput = { ...omittedFields, ...buildInput(scenario, caller) };
    const arbitraries = listFieldPaths(validInput).map((path) => createInputArbitrary(endpoint, validInput, path));

    await fc.assert(
      fc.asyncProperty(fc.oneof(...arbitraries), async (input) => {
        expect((await sendRequest(caller, endpoint, input)).status).toBeLessThan(500);
      }),
      { seed: SEED + caseIndex, numRuns: RUNS_PER_FIELD * arbitraries.length, unbiased: true },
    );
  });
}
