import { useCallback, useState } from 'react';

import { buildStrokePath, type Point } from '../../../utils/signaturePath';

interface Drawing {
  finishedPath: string;
  activeStroke: Point[];
}

interface SignatureDrawing {
  svgPath: string;
  addPoint: (point: Point) => void;
  endStroke: () => void;
  clearDrawing: () => void;
}

const EMPTY_DRAWING: Drawing = { finishedPath: '', activeStroke: [] };

function buildDrawingPath({ finishedPath, activeStroke }: Drawing): string {
  return finishedPath + buildStrokePath(activeStroke);
}

export function useSignatureDrawing(): SignatureDrawing {
  const [drawing, setDrawing] = useState(EMPTY_DRAWING);

  const addPoint = useCallback((point: Point) => {
    setDrawing((current) => ({ ...current, activeStroke: [...current.activeStroke, point] }));
  }, []);
  const endStroke = useCallback(() => {
    setDrawing((current) => ({ finishedPath: buildDrawingPath(current), activeStroke: [] }));
  }, []);

  return {
    svgPath: buildDrawingPath(drawing),
    addPoint,
    endStroke,
    clearDrawing: () => setDrawing(EMPTY_DRAWING),
  };
}
