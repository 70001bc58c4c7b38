import { createTableGrid, getGridColumns, parseTableText, suggestImportSettings } from '../../src';

test.each([
  ['Displacement (t);Draft (m)', 't', 'm'],
  ['displacement_m3;mean_immersion_cm', 'm3', 'cm'],
  ['tonnes;draftM', 't', 'm'],
  ['Waterverplaatsing in m³;Inzinking in cm', 'm3', 'cm'],
  ['Verdrängung / t;Tiefgang / cm', 't', 'cm'],
  ['V [m³];T [m]', 'm3', 'm'],
  ["Déplacement (mètres cubes);Tirant d'eau (centimètres)", 'm3', 'cm'],
  ['Displacement at 1.025 t/m³;Draught', 't', 'm'],
  ['Displacement;Draft\nm3;cm', 'm3', 'cm'],
])('takes the columns and units from the header %j', (header, displacementUnit, draftUnit) => {
  const settings = suggestImportSettings(parseTableText(`${header}\n2;5\n4;6`));

  expect(settings).toMatchObject({
    displacementColumnIndex: 0,
    draftColumnIndex: 1,
    displacementUnit,
    draftUnit,
  });
});

test.each([
  ['swapped columns', '400;50\n408;51\n416;52', 1, 0],
  ['a row counter', '1;0.5;400\n2;0.6;480\n3;0.7;560', 1, 2],
  ['a rate before drafts that count from 1', '8.1;1;8.1\n8.2;2;16.3\n8.3;3;24.6', 1, 2],
  ['a freeboard column', '350;50;400\n349;51;408\n348;52;416', 1, 2],
  ['a constant vessel number', '2304567;50;400\n2304567;51;408', 1, 2],
  ['a named rate', 'Tonnes per cm immersion;cm;Tonnes\n8;50;400\n9;51;409', 1, 2],
  ['feet beside metres', 'Draft ft;Draft m;Tonnes\n2;0.61;400\n3;0.91;600', 1, 2],
  ['an unreadable displacement column', 'Draft;TPC;Displacement\n50;8;x\n51;8;x', 0, 2],
])(
  'selects the columns of a table with %s',
  (_, text, draftColumnIndex, displacementColumnIndex) => {
    const settings = suggestImportSettings(parseTableText(text));

    expect(settings).toMatchObject({ draftColumnIndex, displacementColumnIndex });
  },
);

test.each([
  { bargeDepthM: 3, draftUnit: 'cm' },
  { bargeDepthM: 9, draftUnit: 'm' },
])(
  'reads drafts 7 and 8 as $draftUnit at a depth of $bargeDepthM m',
  ({ bargeDepthM, draftUnit }) => {
    const settings = suggestImportSettings(parseTableText('7;56\n8;64'), { bargeDepthM });

    expect(settings.draftUnit).toBe(draftUnit);
  },
);

test('labels columns with their letter and header, without the title', () => {
  const grid = parseTableText('RB 204\nDraft;Displacement\ncm;m³\n50;400;8;\n51;408;8;');

  expect(getGridColumns(grid)).toEqual([
    { index: 0, letter: 'A', header: 'Draft cm' },
    { index: 1, letter: 'B', header: 'Displacement m³' },
    { index: 2, letter: 'C', header: '' },
  ]);
});

test('names the 27th column AA', () => {
  const grid = createTableGrid([Array(27).fill(1)]);

  expect(getGridColumns(grid).at(-1)?.letter).toBe('AA');
});
