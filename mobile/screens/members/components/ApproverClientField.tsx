import { useNavigation } from '@react-navigation/native';
import { useField } from 'formik';
import type { ReactElement } from 'react';

import { Notice } from '../../../components/feedback/Notice';
import { SelectField } from '../../../components/form/SelectField';
import { ActionButton } from '../../../components/ui/ActionButton';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { listClients } from '../../../services/organization/clientQueries';

/** The field `clientId` of the enclosing formik form. */
export function ApproverClientField(): ReactElement {
  const navigation = useNavigation();
  const { data: clients } = useDatabaseQuery(['clients'], listClients);
  const [{ value }, { touched, error }, { setValue }] = useField<string | null>('clientId');

  if (clients?.length === 0) {
    return (
      <Notice tone="warning" message="An approver belongs to a client, and you have none yet.">
        <ActionButton
          tone="warning"
          label="Add client"
          onPress={() => navigation.navigate('ClientForm', {})}
        />
      </Notice>
    );
  }
  return (
    <SelectField
      label="Client"
      options={clients?.map(({ id, name }) => ({ value: id, label: name })) ?? []}
      value={value}
      error={touched ? error : undefined}
      hint="They see only surveys forwarded to this client."
      onChange={(clientId) => void setValue(clientId)}
    />
  );
}
