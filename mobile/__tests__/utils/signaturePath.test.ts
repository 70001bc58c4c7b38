import { svgPathSchema } from '@bargemark/domain';

import { buildStrokePath } from '../../utils/signaturePath';

/** Returns two seconds of handwriting at 120 samples a second: six loops. */
function buildWord(startX: number) {
  return Array.from({ length: 240 }, (_, index) => {
    const angle = (index / 40) * 2 * Math.PI;
    return { x: startX + index + 18 * Math.sin(angle), y: 150 + 55 * Math.cos(angle) };
  });
}

test('keeps a signature of two looped words under 1 kB', () => {
  const svgPath = buildStrokePath(buildWord(30)) + buildStrokePath(buildWord(320));

  expect(svgPath.length).toBeLessThan(1000);
});

test('produces a path that the server accepts', () => {
  const svgPath = buildStrokePath(buildWord(30));

  expect(svgPathSchema.isValidSync(svgPath)).toBe(true);
});

test('reduces a straight stroke to its rounded end points', () => {
  const stroke = [
    { x: 10.2, y: 99.8 },
    { x: 60.2, y: 74.8 },
    { x: 110.2, y: 49.8 },
  ];

  expect(buildStrokePath(stroke)).toBe('M10 100l100-50');
});

test('does not make a valid signature from a single tap', () => {
  const svgPath = buildStrokePath([{ x: 50, y: 50 }]);

  expect(svgPathSchema.isValidSync(svgPath)).toBe(false);
});

test('accepts a dot beside a stroke', () => {
  const svgPath = buildStrokePath(buildWord(30)) + buildStrokePath([{ x: 50, y: 50 }]);

  expect(svgPathSchema.isValidSync(svgPath)).toBe(true);
});
