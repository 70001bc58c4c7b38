import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkRow } from '../../../components/ui/LinkRow';
import { RowCard } from '../../../components/ui/RowCard';
import { Section } from '../../../components/ui/Section';
import type { SyncOverview } from '../../../services/sync/syncOverview';
import { describeConflict } from '../syncTexts';

import { RefusalCard } from './RefusalCard';

interface ProblemListProps {
  overview: SyncOverview;
}

export function ProblemList({
  overview: { refusedEntries, conflicts },
}: ProblemListProps): ReactElement {
  const navigation = useNavigation();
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
          <RowCard>
            {conflicts.map((conflict) => (
              <LinkRow
                key={conflict.copy.id}
                title={conflict.surveyName}
                description={describeConflict(conflict)}
                onPress={() => navigation.navigate('Conflict', { conflictId: conflict.copy.id })}
              />
            ))}
          </RowCard>
        </Section>
      )}
    </>
  );
}
