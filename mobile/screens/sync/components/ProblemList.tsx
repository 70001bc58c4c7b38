import type { ReactElement } from 'react';

import { Section } from '../../../components/ui/Section';
import type { SyncOverview } from '../../../services/sync/syncOverview';

import { ConflictCard } from './ConflictCard';
import { RefusalCard } from './RefusalCard';

interface ProblemListProps {
  overview: SyncOverview;
}

export function ProblemList({
  overview: { refusedEntries, conflicts },
}: ProblemListProps): ReactElement {
  return (
    <>
      {refusedEntries.length > 0 && (
        <Section title="Errors">
          {refusedEntries.map((entry) => (
            <RefusalCard key={entry.id} entry={entry} />
          ))}
        </Section>
      )}
      {conflicts.length > 0 && (
        <Section title="Conflicts">
          {conflicts.map((conflict) => (
            <ConflictCard key={conflict.copy.id} conflict={conflict} />
          ))}
        </Section>
      )}
    </>
  );
}
