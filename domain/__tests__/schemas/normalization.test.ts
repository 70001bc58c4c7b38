import {
  createEmptySurveyFields,
  displacementTableSchema,
  memberFieldsSchema,
  organizationChangesSchema,
  parseInput,
  parseSurveyCommand,
  surveyFieldsSchema,
} from '../../src';
import { buildCommand, buildSurveyFields, CLIENT_ID, SVG_PATH } from '../builders';

test('fills omitted survey fields with their defaults', () => {
  const input = { type: 'loading', surveyDate: '2027-01-08', tanks: [], photos: [] };

  expect(parseInput(surveyFieldsSchema, input)).toEqual(createEmptySurveyFields('2027-01-08'));
});

test('keeps decimals as sent', () => {
  const fields = buildSurveyFields({ fwdP: 1.23456789012345, declaredTonnes: Number.MIN_VALUE });

  expect(parseInput(surveyFieldsSchema, fields)).toEqual(fields);
});

test.each(['status', 'constructor', '__proto__', 'toString'])('drops the unknown key %s', (key) => {
  const input = { ...buildSurveyFields(), [key]: { isAdmin: true } };

  expect(parseInput(surveyFieldsSchema, input)).toStrictEqual(buildSurveyFields());
});

test('converts ids to lowercase and timestamps to UTC', () => {
  const command = buildCommand('survey.delete', { createdAt: '2027-01-08T09:00:00.000Z' });
  const input = { ...command, id: command.id.toUpperCase(), createdAt: '2027-01-08T10:00+01:00' };

  expect(parseSurveyCommand(input)).toEqual(command);
});

test.each(['survey.return', 'survey.reject'] as const)(
  'refuses %s with a blank comment',
  (kind) => {
    const command = buildCommand(kind, { payload: { comment: ' \n\t' } });

    expect(() => parseSurveyCommand(command)).toThrow('comment must not be blank');
  },
);

test.each([undefined, Infinity, '1000'])('refuses signedCargoTonnes %p', (signedCargoTonnes) => {
  const command = {
    ...buildCommand('survey.submit'),
    payload: { svgPath: SVG_PATH, signedCargoTonnes },
  };

  expect(() => parseSurveyCommand(command)).toThrow('signedCargoTonnes');
});

test('returns only the organization fields that were sent', () => {
  expect(parseInput(organizationChangesSchema, { name: ' Rhine ' })).toStrictEqual({
    name: 'Rhine',
  });
});

test('reduces a table to its known fields and the default density', () => {
  const rows = [
    { draftM: 1, tonnes: 500 },
    { draftM: 2, tonnes: 1500 },
  ];
  const input = { rows: rows.map((row) => ({ ...row, note: 'x' })) };

  expect(parseInput(displacementTableSchema, input)).toEqual({ rows, tableDensity: 1 });
});

test('trims an e-mail address and converts it to lowercase', () => {
  const member = parseInput(memberFieldsSchema, { email: ' Ann@Example.com ', role: 'broker' });

  expect(member.email).toBe('ann@example.com');
});

test.each([
  { role: 'client', clientId: null },
  { role: 'broker', clientId: CLIENT_ID },
])('refuses role $role with clientId $clientId', (fields) => {
  const input = { email: 'ann@example.com', ...fields };

  expect(() => parseInput(memberFieldsSchema, input)).toThrow('clientId');
});
