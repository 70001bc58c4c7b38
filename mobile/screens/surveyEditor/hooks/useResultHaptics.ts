import { useEffect, useEffectEvent, useRef } from 'react';

import { useDevice } from '../../../hooks/useServices';
import type { LiveResult } from '../liveResult';

// "3" on the way to "3.21" looks like a misreading, so feedback waits for a pause in typing.
const FEEDBACK_DELAY_MS = 1_200;

function listProblemCodes({ warnings, blocker }: LiveResult): string[] {
  const codes = warnings.map(({ code }) => code);
  return blocker && blocker.kind !== 'incomplete' ? [...codes, blocker.kind] : codes;
}

/** Vibrates when `result` gains a problem, or becomes ready to sign without one. */
export function useResultHaptics(result: LiveResult): void {
  const { clock, haptics } = useDevice();
  const reportedResultRef = useRef(result);

  const playFeedback = useEffectEvent(() => {
    const reportedResult = reportedResultRef.current;
    reportedResultRef.current = result;
    const reportedCodes = listProblemCodes(reportedResult);
    if (listProblemCodes(result).some((code) => !reportedCodes.includes(code))) {
      haptics.playFeedback('warning');
    } else if (reportedResult.blocker && !result.blocker) {
      haptics.playFeedback('success');
    }
  });

  useEffect(() => clock.startTimer(playFeedback, FEEDBACK_DELAY_MS), [clock, result]);
}
