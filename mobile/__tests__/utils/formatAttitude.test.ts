import { describeWarning } from '../../utils/describeWarning';
import { formatDeflection, formatListAngle, formatTrim } from '../../utils/formatAttitude';

test('names the deeper end', () => {
  expect([0.09, -0.085, 0].map(formatTrim)).toEqual(['9 cm aft', '8.5 cm forward', 'None']);
});

test('names the deeper side', () => {
  expect([0.1, -0.56, 0].map(formatListAngle)).toEqual(['0.10° starboard', '0.56° port', 'None']);
});

test('calls a deeper midship sag', () => {
  expect([0.02, -0.02, 0].map(formatDeflection)).toEqual(['2 cm sag', '2 cm hog', 'None']);
});

test('shows the same list angle as its warning', () => {
  const warningText = describeWarning({ code: 'excessive_list', listDegrees: 0.754 });

  expect(warningText).toContain(formatListAngle(0.754));
});
