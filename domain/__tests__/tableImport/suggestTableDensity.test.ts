import { parseTableText, suggestImportSettings, suggestTableDensity } from '../../src';

function suggestDensity(text: string) {
  const grid = parseTableText(text);
  return suggestTableDensity(grid, suggestImportSettings(grid));
}

test.each([
  ['Draft;Displacement at 1.025 t/m³', 1.025],
  ['draft_m;displacement_sw_t', 1.025],
  ['Tiefgang;Verdrängung Süßwasser', 1],
  ['Water density;0,9985\nDraft;Displacement', 0.9985],
  ['Dichte 1025 kg/m³\nTiefgang;Verdrängung', 1.025],
  ['Light draft 1.02 m\nDraft;Displacement', null],
])('reads the density of %j as %p', (header, expectedDensity) => {
  expect(suggestDensity(`${header}\n50;400\n51;408`)).toBe(expectedDensity);
});

test('takes the density of the suggested one of two displacement columns', () => {
  const text = 'Draft;Displacement FW;Displacement SW\n50;400;410\n100;800;820';

  expect(suggestDensity(text)).toBe(1.025);
});
