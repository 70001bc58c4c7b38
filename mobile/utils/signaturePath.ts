import simplify from 'simplify-js';

/** A position in the signature view box. */
export interface Point {
  x: number;
  y: number;
}

// In view box units: a quarter of the ink's width, so a simplified curve still looks smooth.
const SIMPLIFY_TOLERANCE = 1;

function interpolatePoint(start: Point, end: Point, ratio: number): Point {
  return { x: start.x + (end.x - start.x) * ratio, y: start.y + (end.y - start.y) * ratio };
}

/** Rounds the corners between the sparse samples of a fast stroke (Chaikin's algorithm). */
function smoothStroke(stroke: Point[]): Point[] {
  return stroke.flatMap((point, index) => [
    interpolatePoint(point, stroke[index - 1] ?? point, 0.25),
    interpolatePoint(point, stroke[index + 1] ?? point, 0.25),
  ]);
}

/** Returns the SVG path data of `stroke`: smoothed, simplified, and in relative integer steps. */
export function buildStrokePath(stroke: Point[]): string {
  const points = simplify(smoothStroke(smoothStroke(stroke)), SIMPLIFY_TOLERANCE, true).map(
    ({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }),
  );
  const commands = points.map(({ x, y }, index) => {
    const previous = points[index - 1];
    if (!previous) return `M${x} ${y}`;
    return `${index === 1 ? 'l' : ' '}${x - previous.x} ${y - previous.y}`;
  });
  // A minus sign separates two numbers by itself.
  return commands.join('').replace(/ -/g, '-');
}
