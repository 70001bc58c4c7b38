import type { ReactElement } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { AppText } from '../../components/ui/AppText';
import { ContentCard } from '../../components/ui/ContentCard';
import { Section } from '../../components/ui/Section';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import type { StackScreenProps } from '../../navigation/routes';
import { findConflictDetails } from '../../services/sync/conflictDetails';

import { ConflictActions } from './components/ConflictActions';
import { DifferenceCard } from './components/DifferenceCard';
import { describeConflict } from './syncTexts';

export function ConflictScreen({ route }: StackScreenProps<'Conflict'>): ReactElement {
  const { conflictId } = route.params;
  const query = useDatabaseQuery(['conflict', conflictId], (reader) =>
    findConflictDetails(reader, conflictId),
  );
  const details = query.data;

  if (!details) {
    return (
      <Screen title="Conflict">
        {query.isSuccess ? (
          <EmptyState
            icon="check"
            title="This conflict is resolved"
            message="Go back to carry on."
          />
        ) : (
          <QueryState query={query} />
        )}
      </Screen>
    );
  }
  return (
    <Screen title="Conflict" subtitle={details.surveyName}>
      <ScrollContent>
        <Notice tone="warning" message={describeConflict(details)} />
        {details.copy.comment !== null && (
          <Section title="Your comment">
            <ContentCard>
              <AppText selectable>{details.copy.comment}</AppText>
            </ContentCard>
          </Section>
        )}
        {details.differences.length > 0 && (
          <Section title={details.survey ? 'What differs' : 'What your copy holds'}>
            <DifferenceCard differences={details.differences} />
          </Section>
        )}
      </ScrollContent>
      <ConflictActions details={details} />
    </Screen>
  );
}
