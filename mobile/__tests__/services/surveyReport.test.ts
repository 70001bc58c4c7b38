import { buildTank } from '@bargemark/domain/__tests__/builders';

import { buildFileName } from '../../services/export/buildFileName';
import { buildTankRows } from '../../services/export/report/buildTankRows';
import { formatUtcTime } from '../../services/export/report/formatUtcTime';

import { buildOrdinaryLightSurvey, buildOrdinarySurvey, buildReport } from './reportBuilders';

test.each([
  ['draft', 'Provisional'],
  ['submitted', 'Provisional'],
  ['returned', 'Provisional'],
  ['forwarded', 'Provisional'],
  ['rejected', 'Rejected'],
  ['approved', 'Approved'],
] as const)('labels the report of a %s survey %s', (status, expectedLabel) => {
  expect(buildReport(buildOrdinarySurvey(status)).status.label).toBe(expectedLabel);
});

test('lists the roles that have not signed', () => {
  const report = buildReport(buildOrdinarySurvey('submitted'));

  expect(report.unsignedRoles).toEqual(['Broker', 'Client approver']);
});

test('states an assumed water density', () => {
  const report = buildReport(buildOrdinarySurvey('approved', { waterDensity: null }));

  expect(report.method).toContain('Fresh water (1.000 t/m³) is assumed for the loaded survey.');
});

test('formats a time on its UTC date', () => {
  expect(formatUtcTime('2027-01-01T00:30:00+01:00')).toBe('31 Dec 2026, 23:30 UTC');
});

describe('the file name', () => {
  test('tells a light survey from a loaded one', () => {
    const report = buildReport(buildOrdinaryLightSurvey());

    expect(report.fileBaseName).toBe('2027-0039 RB 204 loading light');
  });

  test('starts with the date while the survey has no number', () => {
    const report = buildReport({ ...buildOrdinarySurvey('submitted'), surveyNumber: null });

    expect(report.fileBaseName).toBe('2027-01-08 RB 204 loading');
  });

  test('keeps the number and the operation around a long barge name', () => {
    const report = buildReport({ ...buildOrdinarySurvey(), bargeName: '🚢'.repeat(200) });

    expect(buildFileName(report.fileBaseName, 'pdf')).toMatch(/^2027-0042 🚢+ loading\.pdf$/u);
  });
});

describe('tank rows', () => {
  test('pair tanks whose names differ only in case and spacing', () => {
    const lightTank = buildTank({ tankName: 'Fore peak' });
    const loadedTank = buildTank({ tankName: 'FOREPEAK' });

    const rows = buildTankRows([[lightTank], [loadedTank]]);

    expect(rows).toEqual([{ name: 'Fore peak', soundings: [lightTank, loadedTank] }]);
  });

  test('keep both of two tanks that have the same name', () => {
    const [lightTank, firstTank, secondTank] = [buildTank(), buildTank(), buildTank()];

    const rows = buildTankRows([[lightTank], [firstTank, secondTank]]);

    expect(rows.map(({ soundings }) => soundings)).toEqual([
      [lightTank, firstTank],
      [null, secondTank],
    ]);
  });
});
