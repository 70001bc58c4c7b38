import {
  hasDuplicateMember,
  memberFieldsSchema,
  type Member,
  type MemberFields,
  type Role,
} from '@bargemark/domain';
import { FormikProvider, useFormik, type FormikErrors } from 'formik';
import type { ReactElement } from 'react';

import { EmailField } from '../../../components/form/EmailField';
import { RadioField } from '../../../components/form/RadioField';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { SyncProblemNotice } from '../../../components/survey/SyncProblemNotice';
import { ActionButton } from '../../../components/ui/ActionButton';
import { ContentCard } from '../../../components/ui/ContentCard';
import { RowCard } from '../../../components/ui/RowCard';
import { ValueRow } from '../../../components/ui/ValueRow';
import { useClosingAction } from '../../../hooks/useClosingAction';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useMemberContext, useMembership } from '../../../hooks/useServices';
import { saveMember } from '../../../services/organization/memberCommands';
import { listMembers } from '../../../services/organization/memberQueries';
import { validateForm } from '../../../utils/validateForm';
import { getMemberName, ROLE_OPTIONS } from '../memberTexts';

import { ApproverClientField } from './ApproverClientField';
import { MemberActions } from './MemberActions';

const DEMOTION_CONFIRMATION = {
  title: 'Give up the admin role?',
  message:
    'Only another admin can give it back. To hold both roles, invite your own e-mail address instead.',
  confirmLabel: 'Change my role',
};

interface MemberFormProps {
  /** Null for a new invitation. */
  member: Member | null;
  initialRole?: Role;
}

export function MemberForm({ member, initialRole = 'surveyor' }: MemberFormProps): ReactElement {
  const context = useMemberContext();
  const { organization } = useMembership();
  const { data: members = [] } = useDatabaseQuery(['members'], listMembers);
  const memberId = member?.id ?? null;

  const form = useFormik<MemberFields>({
    initialValues: {
      email: member?.email ?? '',
      role: member?.role ?? initialRole,
      clientId: member?.clientId ?? null,
    },
    validate: validateFields,
    onSubmit: (fields) => handleSubmit(fields),
  });
  const runClosingAction = useClosingAction(form.dirty);

  function validateFields(fields: MemberFields): FormikErrors<MemberFields> {
    const normalizedFields = memberFieldsSchema.cast(fields, { assert: false });
    const otherMembers = members.filter(({ id }) => id !== memberId);
    return hasDuplicateMember(normalizedFields, otherMembers)
      ? { role: 'This e-mail address already has this role.' }
      : validateForm(memberFieldsSchema, fields);
  }

  function handleSubmit(fields: MemberFields): void {
    const isOwnDemotion = memberId === context.memberId && fields.role !== 'admin';
    runClosingAction({
      confirmation: isOwnDemotion ? DEMOTION_CONFIRMATION : null,
      perform: () => saveMember(context, memberId, fields),
      successMessage: member ? 'Member saved' : `${fields.email.trim()} will get an invitation`,
    });
  }

  function handleRoleChange(role: Role): void {
    const clientId =
      role === 'client' ? (form.values.clientId ?? form.initialValues.clientId) : null;
    void form.setValues({ ...form.values, role, clientId });
  }

  return (
    <Screen title={member ? getMemberName(member) : 'Invite member'} subtitle={organization?.name}>
      <ScrollContent>
        {member && <SyncProblemNotice recordId={member.id} />}
        <FormikProvider value={form}>
          {member?.status === 'active' ? (
            <RowCard>
              <ValueRow label="E-mail" value={member.email} />
            </RowCard>
          ) : (
            <ContentCard>
              <EmailField
                autoComplete="off"
                hint={
                  member
                    ? 'Not joined yet. A corrected address gets a new code.'
                    : 'They get a code to join. For a second role of your own, enter your own address.'
                }
              />
            </ContentCard>
          )}
          <RadioField
            label="Role"
            options={ROLE_OPTIONS}
            value={form.values.role}
            error={form.errors.role}
            onChange={handleRoleChange}
          />
          {form.values.role === 'client' && <ApproverClientField />}
        </FormikProvider>
        <ActionButton
          mode="contained"
          label={member ? 'Save' : 'Send invitation'}
          onPress={form.handleSubmit}
        />
        {member && (
          <MemberActions member={member} hasUnsavedInput={form.dirty} onAction={runClosingAction} />
        )}
      </ScrollContent>
    </Screen>
  );
}
