import { useState, type ReactElement } from 'react';

import { SearchPicker } from '../../../components/form/SearchPicker';
import type { SurveyedBarge } from '../../../services/compare/compareQueries';
import { sortByName } from '../../../utils/sortByName';

import { BargeComparison } from './BargeComparison';

interface FleetComparisonProps {
  barges: SurveyedBarge[];
  /** Read once, so that a sync does not replace the barge on screen. */
  initialBargeId: string;
}

export function FleetComparison({ barges, initialBargeId }: FleetComparisonProps): ReactElement {
  const [bargeId, setBargeId] = useState(initialBargeId);
  return (
    <>
      <SearchPicker
        label="Barge"
        options={sortByName(barges).map(({ id, name }) => ({ value: id, label: name }))}
        value={bargeId}
        searchPlaceholder="Barge name"
        emptyMessage="A barge appears here once it has a loaded survey."
        onChange={setBargeId}
      />
      <BargeComparison key={bargeId} bargeId={bargeId} />
    </>
  );
}
