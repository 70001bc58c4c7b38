import { organizationChangesSchema, type Organization, type SendBackMode } from '@bargemark/domain';
import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { FormTextField } from '../../components/form/FormTextField';
import { NEXT_FIELD_PROPS } from '../../components/form/nextFieldProps';
import { RadioField, type RadioOption } from '../../components/form/RadioField';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SyncProblemNotice } from '../../components/survey/SyncProblemNotice';
import { ActionButton } from '../../components/ui/ActionButton';
import { ContentCard } from '../../components/ui/ContentCard';
import { Section } from '../../components/ui/Section';
import { COMMAND_LABELS } from '../../constants/labels';
import { useClosingAction } from '../../hooks/useClosingAction';
import { useMemberContext, useMembership } from '../../hooks/useServices';
import { saveOrganization } from '../../services/organization/saveOrganization';
import { validateForm } from '../../utils/validateForm';

const SEND_BACK_OPTIONS: RadioOption<SendBackMode>[] = [
  {
    value: 'return',
    label: COMMAND_LABELS['survey.return'],
    description: 'The surveyor can correct the survey, sign again and resubmit it.',
  },
  {
    value: 'reject',
    label: COMMAND_LABELS['survey.reject'],
    description: 'The survey ends there, and a correction needs a new survey.',
  },
];

interface SettingsValues {
  name: string;
  address: string;
  sendBackMode: SendBackMode;
}

interface SettingsFormProps {
  organization: Organization;
}

function SettingsForm({ organization }: SettingsFormProps): ReactElement {
  const context = useMemberContext();
  const form = useFormik<SettingsValues>({
    initialValues: {
      name: organization.name,
      address: organization.address ?? '',
      sendBackMode: organization.sendBackMode,
    },
    validate: (values) => validateForm(organizationChangesSchema, values),
    onSubmit: (values) => handleSubmit(values),
  });
  const runClosingAction = useClosingAction(form.dirty);

  function handleSubmit({ name, address, sendBackMode }: SettingsValues): void {
    const { initialValues } = form;
    const changes = {
      ...(name !== initialValues.name && { name }),
      ...(address !== initialValues.address && { address: address.trim() || null }),
      ...(sendBackMode !== initialValues.sendBackMode && { sendBackMode }),
    };
    runClosingAction({
      perform: () => saveOrganization(context, changes),
      successMessage: 'Settings saved',
    });
  }

  return (
    <ScrollContent>
      <SyncProblemNotice recordId={organization.id} />
      <Section title="Letterhead">
        <ContentCard>
          <FormikProvider value={form}>
            <FormTextField name="name" label="Organization name" {...NEXT_FIELD_PROPS} />
            <FormTextField
              name="address"
              label="Address"
              hint="Printed at the top of each report."
              multiline
            />
          </FormikProvider>
        </ContentCard>
      </Section>
      <RadioField
        label="When a broker sends a survey back"
        options={SEND_BACK_OPTIONS}
        value={form.values.sendBackMode}
        onChange={(sendBackMode) => void form.setFieldValue('sendBackMode', sendBackMode)}
      />
      <ActionButton mode="contained" label="Save" onPress={form.handleSubmit} />
    </ScrollContent>
  );
}

export function SettingsScreen(): ReactElement {
  const { organization } = useMembership();
  return (
    <Screen title="Settings" subtitle={organization?.name}>
      {organization ? (
        <SettingsForm organization={organization} />
      ) : (
        <EmptyState
          icon="cloud-download-outline"
          title="Getting your settings"
          message="They download as soon as there is a connection."
        />
      )}
    </Screen>
  );
}
