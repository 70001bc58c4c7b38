import fc from 'fast-check';
import type { Schema } from 'yup';

import {
  bargeFieldsSchema,
  clientFieldsSchema,
  displacementTableSchema,
  memberFieldsSchema,
  organizationChangesSchema,
  parseInput,
  parseSurveyCommand,
  signInSchema,
  signUpSchema,
} from '../../src';
import {
  buildBarge,
  buildCommand,
  buildPhoto,
  buildSurveyFields,
  buildTank,
  CLIENT_ID,
} from '../builders';
import { catchDomainError, PROPERTY_OPTIONS } from '../helpers';

const NESTING_DEPTH = 20_000;
const EDGE_VALUES: unknown[] = [
  undefined,
  ...[
    'null',
    'true',
    '1e999',
    '-1e999',
    '""',
    '"\\u0000"',
    '"\\ud800"',
    '"${path}"',
    '[]',
    '[null]',
    '{}',
    '{"constructor":1,"toString":1,"valueOf":1,"toJSON":1,"hasOwnProperty":1}',
    '{"__proto__":{"id":1}}',
    '{"length":1e9}',
    '{"__isYupRef":true,"__isYupSchema__":true}',
    '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
    '{"a":'.repeat(NESTING_DEPTH) + '1' + '}'.repeat(NESTING_DEPTH),
  ].map((json) => JSON.parse(json)),
];

function listPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [[]];
  const childPaths = Object.entries(value).flatMap(([key, child]) =>
    listPaths(child).map((path) => [key, ...path]),
  );
  return [[], ...childPaths];
}

function replaceValue(target: unknown, [key, ...path]: string[], value: unknown): unknown {
  if (key === undefined) return value;
  const child = replaceValue(Reflect.get(Object(target), key), path, value);
  return Object.assign(Array.isArray(target) ? [] : {}, target, { [key]: child });
}

/** Returns the name of the value at `path` and the names of the fields inside it. */
function listFieldNames(input: unknown, path: string[]): string[] {
  return listPaths(input)
    .filter((otherPath) => path.every((key, index) => otherPath[index] === key))
    .map((otherPath) => otherPath.findLast((key) => Number.isNaN(Number(key))) ?? 'body');
}

const createParser = (schema: Schema) => (input: unknown) => parseInput(schema, input);
const credentials = { email: 'ann@example.com', password: 'long enough password' };
const payload = buildSurveyFields({ tanks: [buildTank()], photos: [buildPhoto()] });

describe.each<[string, (input: unknown) => unknown, unknown]>([
  ['survey.save', parseSurveyCommand, buildCommand('survey.save', { payload })],
  ['survey.delete', parseSurveyCommand, buildCommand('survey.delete')],
  ['survey.submit', parseSurveyCommand, buildCommand('survey.submit')],
  ['survey.forward', parseSurveyCommand, buildCommand('survey.forward')],
  ['survey.return', parseSurveyCommand, buildCommand('survey.return')],
  ['client', createParser(clientFieldsSchema), { name: 'Delta Grain' }],
  ['barge', createParser(bargeFieldsSchema), { name: 'RB 204', length: 80, breadth: 9, depth: 4 }],
  ['table', createParser(displacementTableSchema), buildBarge().displacementTable],
  [
    'member',
    createParser(memberFieldsSchema),
    { email: credentials.email, role: 'client', clientId: CLIENT_ID },
  ],
  [
    'organization',
    createParser(organizationChangesSchema),
    { name: 'Rhine', address: 'Quay 1', sendBackMode: 'return' },
  ],
  ['sign-in', createParser(signInSchema), credentials],
  [
    'sign-up',
    createParser(signUpSchema),
    { ...credentials, name: 'Ann', organizationName: 'Rhine' },
  ],
])('%s', (_, parseBody, validInput) => {
  const paths = listPaths(validInput);

  function assertAcceptedOrNamed(path: string[], value: unknown) {
    const input = replaceValue(validInput, path, value);

    const error = catchDomainError(() => parseBody(input));

    if (error) {
      expect(error.code).toBe('invalid_request');
      expect(error.message).toMatch(
        new RegExp(`\\b(${listFieldNames(validInput, path).join('|')})\\b`),
      );
    } else {
      // The phone parses a command and sends the result, which the server parses again.
      const output = parseBody(input);
      expect(parseBody(JSON.parse(JSON.stringify(output)))).toEqual(output);
    }
  }

  test('accepts an edge value in any position, or names the field in invalid_request', () => {
    for (const path of paths) {
      for (const value of EDGE_VALUES) assertAcceptedOrNamed(path, value);
    }
  });

  test('accepts arbitrary JSON in any position, or names the field in invalid_request', () => {
    const valueArbitrary = fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 });

    fc.assert(
      fc.property(fc.constantFrom(...paths), valueArbitrary, assertAcceptedOrNamed),
      PROPERTY_OPTIONS,
    );
  });
});
