import { string } from 'yup';

import { LIMITS } from '../limits';

import { testText } from './primitives';

export const SIGNATURE_VIEW_BOX = { width: 600, height: 300 } as const;

const PATH_START_PATTERN = /^\s*M/i;
const COMMAND_PATTERN = /([ML])([^ML]*)/gi;
const NUMBER_PATTERN = /-?(\d+(\.\d+)?|\.\d+)/g;
const SEPARATOR_PATTERN = /^[\s,]*$/;

/** Returns the coordinate pairs in `text`, or null if it holds anything else. */
function parsePoints(text: string): [number, number][] | null {
  const numbers = text.match(NUMBER_PATTERN);
  if (!numbers || numbers.length % 2 !== 0) return null;
  if (!SEPARATOR_PATTERN.test(text.replace(NUMBER_PATTERN, ''))) return null;
  return Array.from({ length: numbers.length / 2 }, (_, index) => [
    Number(numbers[2 * index]),
    Number(numbers[2 * index + 1]),
  ]);
}

function isInViewBox({ x, y }: { x: number; y: number }): boolean {
  return x >= 0 && x <= SIGNATURE_VIEW_BOX.width && y >= 0 && y <= SIGNATURE_VIEW_BOX.height;
}

/** Returns whether `svgPath` has only move and line commands, and at least one visible line. */
function isDrawnPath(svgPath: string): boolean {
  if (!PATH_START_PATTERN.test(svgPath)) return false;

  let hasLine = false;
  let position = { x: 0, y: 0 };
  for (const [, command = '', argumentText = ''] of svgPath.matchAll(COMMAND_PATTERN)) {
    const points = parsePoints(argumentText);
    if (!points) return false;

    const isRelative = command === command.toLowerCase();
    for (const [index, [x, y]] of points.entries()) {
      const next = isRelative ? { x: position.x + x, y: position.y + y } : { x, y };
      // Every pair after the first of a move command is an implicit line command.
      const isLine = command.toUpperCase() === 'L' || index > 0;
      const hasLength = next.x !== position.x || next.y !== position.y;
      hasLine ||= isLine && hasLength && (isInViewBox(position) || isInViewBox(next));
      position = next;
    }
  }
  return hasLine;
}

export const svgPathSchema = string()
  .required()
  .max(LIMITS.svgPathLength)
  .test(
    'drawnPath',
    '${path} must be move and line commands that draw a line in the view box',
    testText(isDrawnPath),
  );
