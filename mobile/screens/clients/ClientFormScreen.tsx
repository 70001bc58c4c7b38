import { clientFieldsSchema, type Client, type ClientFields } from '@bargemark/domain';
import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';

import { DeleteRecordCard } from '../../components/admin/DeleteRecordCard';
import { RecordLoader } from '../../components/admin/RecordLoader';
import { FormTextField } from '../../components/form/FormTextField';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SyncProblemNotice } from '../../components/survey/SyncProblemNotice';
import { ActionButton } from '../../components/ui/ActionButton';
import { ContentCard } from '../../components/ui/ContentCard';
import { useClosingAction } from '../../hooks/useClosingAction';
import { useMemberContext } from '../../hooks/useServices';
import type { StackScreenProps } from '../../navigation/routes';
import { saveClient } from '../../services/organization/clientCommands';
import { validateForm } from '../../utils/validateForm';

interface ClientFormProps {
  /** Null for a new client. */
  client: Client | null;
}

function ClientForm({ client }: ClientFormProps): ReactElement {
  const context = useMemberContext();
  const form = useFormik<ClientFields>({
    initialValues: { name: client?.name ?? '' },
    validate: (fields) => validateForm(clientFieldsSchema, fields),
    onSubmit: (fields) =>
      runClosingAction({
        perform: () => saveClient(context, client?.id ?? null, fields),
        successMessage: 'Client saved',
      }),
  });
  const runClosingAction = useClosingAction(form.dirty);

  return (
    <Screen title={client ? 'Edit client' : 'Add client'} subtitle={client?.name}>
      <ScrollContent>
        {client && <SyncProblemNotice recordId={client.id} />}
        <ContentCard>
          <FormikProvider value={form}>
            <FormTextField
              name="name"
              label="Client name"
              hint="Printed on its survey reports."
              autoCapitalize="words"
              autoFocus={!client}
              onSubmitEditing={() => form.handleSubmit()}
            />
          </FormikProvider>
          <ActionButton mode="contained" label="Save" onPress={form.handleSubmit} />
        </ContentCard>
        {client && <DeleteRecordCard entity="client" record={client} onAction={runClosingAction} />}
      </ScrollContent>
    </Screen>
  );
}

export function ClientFormScreen({ route }: StackScreenProps<'ClientForm'>): ReactElement {
  const { clientId } = route.params;
  if (!clientId) return <ClientForm client={null} />;
  return (
    <RecordLoader
      entity="client"
      recordId={clientId}
      renderScreen={(client) => <ClientForm client={client} />}
    />
  );
}
