import type { Random } from './random';

const LEFT_X = 70;
const WIDTH = 430;
const BASELINE_Y = 190;
const SLANT = 0.35;
const RISE = 0.07;
const POINTS_PER_LETTER = 9;

function getLetterHeight(letter: string): number {
  if (/[A-Z]/.test(letter)) return 115;
  if (/[bdfhklt]/.test(letter)) return 80;
  return /[gjpqy]/.test(letter) ? -55 : 30;
}

function formatStroke(points: [x: number, height: number][]): string {
  const coordinates = points.map(
    ([x, height]) =>
      `${Math.round(LEFT_X + x + height * SLANT)} ${Math.round(BASELINE_Y - height - x * RISE)}`,
  );
  return `M${coordinates.join('L')}`;
}

/** Returns the SVG path of a cursive scrawl: one loop for each letter of `name`, underlined. */
export function drawSignature(name: string, random: Random): string {
  const letterWidth = WIDTH / name.length;

  const wordStrokes = [...name.matchAll(/\S+/g)].map((word) =>
    [...word[0]].flatMap((letter, letterIndex) => {
      const height = getLetterHeight(letter) * random(0.7, 1.15);
      const loopWidth = Math.abs(height) * random(0.1, 0.3);
      return Array.from({ length: POINTS_PER_LETTER }, (_, pointIndex): [number, number] => {
        const progress = pointIndex / POINTS_PER_LETTER;
        const angle = 2 * Math.PI * progress;
        const x = (word.index + letterIndex + progress) * letterWidth + loopWidth * Math.sin(angle);
        return [x, (height * (1 - Math.cos(angle))) / 2];
      });
    }),
  );
  const underline = [0.1, 0.3, 0.5, 0.7, 0.9, 1.05].map((progress): [number, number] => [
    progress * WIDTH,
    -45 + 18 * Math.sin(progress * 2.4),
  ]);
  return [...wordStrokes, underline].map(formatStroke).join('');
}
