import { useState, type ReactElement } from 'react';

import { SearchPicker } from '../../../components/form/SearchPicker';
import type { SurveyedBarge } from '../../../services/compare/compareQueries';
import { sortByName } from '../../../utils/sortByName';

import { BargeComparison } from './BargeComparison';

interface FleetComparisonProps {
  barges: SurveyedBarge[];
  /** A sync that changes it does not replace the barge on screen, while `barges` has that barge. */
  defaultBargeId: string;
}

export function FleetComparison({ barges, defaultBargeId }: FleetComparisonProps): ReactElement {
  const [chosenId, setChosenId] = useState(defaultBargeId);
  const bargeId = barges.some(({ id }) => id === chosenId) ? chosenId : defaultBargeId;
  return (
    <>
      <SearchPicker
        label="Barge"
        options={sortByName(barges).map(({ id, name }) => ({ value: id, label: name }))}
        value={bargeId}
        searchPlaceholder="Barge name"
        emptyMessage="A barge appears here once it has a loaded survey."
        onChange={setChosenId}
      />
      <BargeComparison key={bargeId} bargeId={bargeId} />
    </>
  );
}
