import { accountDeletionSchema } from '@bargemark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useConfirmation } from '../../components/feedback/Confirmation';
import { Notice } from '../../components/feedback/Notice';
import { useToast } from '../../components/feedback/Toast';
import { PasswordField } from '../../components/form/PasswordField';
import { RequestFormCard } from '../../components/form/RequestFormCard';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { RowCard } from '../../components/ui/RowCard';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useAppServices, useMember, useMemberContext } from '../../hooks/useServices';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import type { StackScreenProps } from '../../navigation/routes';
import { deleteAccount } from '../../services/account/deleteAccount';

import { describeLocalChanges } from './describeLocalChanges';
import { PROFILE_REFUSAL_TEXTS } from './refusalTexts';

const CONSEQUENCES = [
  { icon: 'account-off-outline', text: 'You leave every organization, and can no longer sign in.' },
  {
    icon: 'file-sign',
    text: 'Surveys that you signed stay with their organization, with your name and signature.',
  },
  {
    icon: 'cellphone-remove',
    text: 'Waiting changes are uploaded first. Then all your data is removed from this phone, including whatever this or another membership has not uploaded.',
  },
] as const;

const CONFIRMATION = {
  title: 'Delete your account?',
  message: 'This cannot be undone.',
  confirmLabel: 'Delete for good',
};

export function DeleteAccountScreen({
  navigation,
}: StackScreenProps<'DeleteAccount'>): ReactElement {
  const { session } = useAppServices();
  const context = useMemberContext();
  const { email } = useMember();
  const localChangesText = describeLocalChanges(useSyncSummary());
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  const form = useRequestForm({
    schema: accountDeletionSchema,
    initialValues: { password: '' },
    onSubmit: async ({ password }) => {
      if (!(await requestConfirmation(CONFIRMATION))) return;
      await deleteAccount(session, context, password);
      showToast('Your account is deleted');
    },
  });

  return (
    <Screen title="Delete account" subtitle={email}>
      <ScrollContent>
        {localChangesText !== null && (
          <Notice
            tone="warning"
            title={localChangesText}
            message="What cannot be uploaded is lost."
          >
            <ActionButton
              tone="warning"
              label="Open Sync"
              onPress={() => navigation.navigate('Sync')}
            />
          </Notice>
        )}
        <RowCard>
          {CONSEQUENCES.map(({ icon, text }) => (
            <View key={icon} className="flex-row gap-4 px-4 py-3">
              <Icon name={icon} color="muted" />
              <AppText className="flex-1">{text}</AppText>
            </View>
          ))}
        </RowCard>
        <RequestFormCard
          form={form}
          tone="danger"
          submitLabel="Delete my account"
          refusalTexts={PROFILE_REFUSAL_TEXTS}
        >
          <PasswordField name="password" label="Password" autoComplete="current-password" />
        </RequestFormCard>
      </ScrollContent>
    </Screen>
  );
}
