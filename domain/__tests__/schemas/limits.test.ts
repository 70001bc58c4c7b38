import {
  bargeFieldsSchema,
  clientFieldsSchema,
  displacementTableSchema,
  DRAFT_FIELDS,
  organizationChangesSchema,
  parseInput,
  parseSurveyCommand,
  signUpSchema,
  surveyFieldsSchema,
} from '../../src';
import { buildBarge, buildCommand, buildPhoto, buildSurveyFields, buildTank } from '../builders';

const parseFields = (changes: object) => parseInput(surveyFieldsSchema, buildSurveyFields(changes));
const parseTank = (changes: object) => parseFields({ tanks: [buildTank(changes)] });
const parseBarge = (changes: object) => parseInput(bargeFieldsSchema, buildBarge(changes));
const parseClient = (changes: object) => parseInput(clientFieldsSchema, changes);
const parseOrganization = (changes: object) => parseInput(organizationChangesSchema, changes);
const parseTable = (changes: object) =>
  parseInput(displacementTableSchema, { ...buildBarge().displacementTable, ...changes });
const parseReturn = (payload: object) =>
  parseSurveyCommand({ ...buildCommand('survey.return'), payload });
const parsePassword = (password: string) =>
  parseInput(signUpSchema, { email: 'a@example.com', name: 'A', organizationName: 'B', password });

describe.each([
  ...[...DRAFT_FIELDS, 'lengthM', 'breadthM', 'depthM'].map(
    (field) => [field, 0, 1000, parseFields] as const,
  ),
  ['soundingM', 0, 1000, parseTank],
  ['declaredTonnes', 0, 1_000_000, parseFields],
  ['tonnes', 0, 1_000_000, parseTank],
  ['volumeM3', 0, 1_000_000, parseTank],
  ['waterDensity', 0.95, 1.05, parseFields],
  ['tableDensity', 0.95, 1.05, parseTable],
  ['liquidDensity', 0.5, 3, parseTank],
  ['lat', -90, 90, parseFields],
  ['lng', -180, 180, parseFields],
] as const)('%s from %d to %d', (field, min, max, parseChanges) => {
  test.each([min, max])('accepts %d', (value) => {
    expect(() => parseChanges({ [field]: value })).not.toThrow();
  });

  test.each([min - 0.0001, max + 0.0001, Infinity, String(min)])('refuses %p', (value) => {
    expect(() => parseChanges({ [field]: value })).toThrow(field);
  });
});

describe.each(['length', 'breadth', 'depth'])('barge %s', (field) => {
  test('accepts 1,000 m', () => {
    expect(parseBarge({ [field]: 1000 })).toHaveProperty(field, 1000);
  });

  test.each([0, 1000.001])('refuses %d m', (value) => {
    expect(() => parseBarge({ [field]: value })).toThrow(field);
  });
});

describe.each([
  ['client', 'name', 200, parseClient],
  ['barge', 'name', 200, parseBarge],
  ['organization', 'name', 200, parseOrganization],
  ['organization', 'address', 2000, parseOrganization],
  ['tank', 'tankName', 200, parseTank],
  ['survey', 'cargoName', 200, parseFields],
  ['survey', 'remarks', 2000, parseFields],
  ['return', 'comment', 2000, parseReturn],
] as const)('%s %s of at most %d characters', (_, field, maxLength, parseChanges) => {
  test.each(['x', '🚢'])('accepts the maximum count of %s', (character) => {
    expect(() => parseChanges({ [field]: character.repeat(maxLength) })).not.toThrow();
  });

  test('refuses one more character', () => {
    expect(() => parseChanges({ [field]: 'x'.repeat(maxLength + 1) })).toThrow(field);
  });

  test.each(['a\0b', 'a\ud800', '\udc00a'])('refuses %j', (text) => {
    expect(() => parseChanges({ [field]: text })).toThrow(field);
  });
});

describe('dates', () => {
  test.each(['2000-01-01', '2028-02-29', '2100-12-31'])('accepts %s', (surveyDate) => {
    expect(parseFields({ surveyDate }).surveyDate).toBe(surveyDate);
  });

  test.each(['1999-12-31', '2101-01-01', '2027-02-29', '2027-13-01', '2027-1-8', ''])(
    'refuses %p',
    (surveyDate) => {
      expect(() => parseFields({ surveyDate })).toThrow('surveyDate');
    },
  );

  test.each([
    '2027-01-08',
    '2027-01-08T09:00:00',
    '2027-02-30T09:00:00Z',
    '2027-01-08T24:00:00Z',
    '2100-12-31T23:00:00-02:00',
  ])('refuses the timestamp %s', (takenAt) => {
    expect(() => parseFields({ photos: [buildPhoto({ takenAt })] })).toThrow('photos[0].takenAt');
  });
});

describe('tanks and photos', () => {
  const buildTanks = (length: number) => Array.from({ length }, () => buildTank());

  test('accepts 50 tanks', () => {
    expect(parseFields({ tanks: buildTanks(50) }).tanks).toHaveLength(50);
  });

  test('refuses 51 tanks', () => {
    expect(() => parseFields({ tanks: buildTanks(51) })).toThrow(/^tanks .* 50 items/);
  });

  test('leaves an 11th photo to the photo_limit_exceeded rule', () => {
    const photos = Array.from({ length: 11 }, () => buildPhoto());

    expect(parseFields({ photos }).photos).toHaveLength(11);
  });

  test.each(['tanks', 'photos'])('refuses 300,000 %s by their count, not item by item', (field) => {
    const items = Array(300_000).fill({});

    expect(() => parseFields({ [field]: items })).toThrow(new RegExp(`^${field} .* items$`));
  });

  test.each([
    ['tanks', buildTank()],
    ['photos', buildPhoto()],
  ])('refuses %s whose ids differ only in case', (field, item) => {
    const items = [item, { ...item, id: item.id.toUpperCase() }];

    expect(() => parseFields({ [field]: items })).toThrow(`${field} must have unique ids`);
  });
});

describe('table rows', () => {
  const buildRows = (length: number) =>
    Array.from({ length }, (_, index) => ({ draftM: index / 100, tonnes: index }));

  test.each([2, 5000])('accepts %d rows', (rowCount) => {
    expect(parseTable({ rows: buildRows(rowCount) }).rows).toHaveLength(rowCount);
  });

  test.each([0, 1, 5001])('refuses %d rows', (rowCount) => {
    expect(() => parseTable({ rows: buildRows(rowCount) })).toThrow(/^rows must have/);
  });

  test.each([
    [{ draftM: 1, tonnes: 600 }, "rows[1].draftM 1 must exceed the previous row's 1"],
    [{ draftM: 2, tonnes: 500 }, "rows[1].tonnes 500 must exceed the previous row's 500"],
    [{ draftM: 1001, tonnes: 600 }, 'rows[1].draftM 1001 is outside the range 0 to 1000'],
    [{ draftM: 2, tonnes: 1_000_001 }, 'rows[1].tonnes 1000001 is outside the range 0 to 1000000'],
    [{ draftM: 2, tonnes: '600' }, 'rows[1].tonnes must be of type number'],
    [null, 'rows[1].draftM must be of type number'],
  ])('refuses the second row %j', (row, message) => {
    expect(() => parseTable({ rows: [{ draftM: 1, tonnes: 500 }, row] })).toThrow(message);
  });
});

describe('password', () => {
  test.each([
    [10, 'x'],
    [72, 'x'],
    [36, 'é'],
  ])('accepts %d times %s', (count, character) => {
    expect(() => parsePassword(character.repeat(count))).not.toThrow();
  });

  test.each([
    [9, 'x'],
    [73, 'x'],
    [37, 'é'],
  ])('refuses %d times %s', (count, character) => {
    expect(() => parsePassword(character.repeat(count))).toThrow('password');
  });
});
