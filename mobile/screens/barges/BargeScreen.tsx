import type { Barge } from '@bargemark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DeleteRecordCard } from '../../components/admin/DeleteRecordCard';
import { RecordLoader } from '../../components/admin/RecordLoader';
import { ActionBar } from '../../components/layout/ActionBar';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SyncButton } from '../../components/layout/SyncButton';
import { SyncProblemNotice } from '../../components/survey/SyncProblemNotice';
import { ActionButton } from '../../components/ui/ActionButton';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { LinkRow } from '../../components/ui/LinkRow';
import { RowCard } from '../../components/ui/RowCard';
import { Section } from '../../components/ui/Section';
import { useClosingAction } from '../../hooks/useClosingAction';
import type { StackScreenProps } from '../../navigation/routes';
import { formatBargeSize } from '../../utils/formatTable';

import { TableSummary } from './components/TableSummary';

const SYNC_BUTTON = <SyncButton />;

interface BargeDetailsProps {
  barge: Barge;
}

function BargeDetails({ barge }: BargeDetailsProps): ReactElement {
  const navigation = useNavigation();
  const runClosingAction = useClosingAction(false);
  const params = { bargeId: barge.id };

  return (
    <Screen title={barge.name} subtitle="Barge" headerAction={SYNC_BUTTON}>
      <ScrollContent>
        <SyncProblemNotice recordId={barge.id} />
        <RowCard>
          <LinkRow
            icon="ferry"
            title="Name and dimensions"
            description={formatBargeSize(barge)}
            onPress={() => navigation.navigate('BargeForm', params)}
          />
        </RowCard>
        <Section title="Displacement table">
          <TableSummary barge={barge} />
        </Section>
        <DeleteRecordCard entity="barge" record={barge} onAction={runClosingAction} />
      </ScrollContent>
      <ActionBar>
        <ButtonRow>
          <ActionButton
            label={barge.displacementTable ? 'Edit rows' : 'Enter rows'}
            onPress={() => navigation.navigate('TableEditor', params)}
          />
          <ActionButton
            mode="contained"
            label="Import table"
            onPress={() => navigation.navigate('TableImport', params)}
          />
        </ButtonRow>
      </ActionBar>
    </Screen>
  );
}

export function BargeScreen({ route }: StackScreenProps<'Barge'>): ReactElement {
  return (
    <RecordLoader
      entity="barge"
      recordId={route.params.bargeId}
      renderScreen={(barge) => <BargeDetails barge={barge} />}
    />
  );
}
