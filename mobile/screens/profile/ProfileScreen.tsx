import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SyncButton } from '../../components/layout/SyncButton';
import { AppText } from '../../components/ui/AppText';
import { LinkRow } from '../../components/ui/LinkRow';
import { RowCard } from '../../components/ui/RowCard';
import { Section } from '../../components/ui/Section';
import { useMembership } from '../../hooks/useServices';

import { EmailSwitchRow } from './components/EmailSwitchRow';
import { IdentityCard } from './components/IdentityCard';
import { OtherDevicesRow } from './components/OtherDevicesRow';
import { SignOutButton } from './components/SignOutButton';
import { SyncRow } from './components/SyncRow';

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const { member, organization } = useMembership();
  return (
    <Screen title="Profile" subtitle={organization?.name} headerAction={<SyncButton />}>
      <ScrollContent>
        <IdentityCard />
        <Section title="Account">
          <RowCard>
            <LinkRow
              icon="account-edit-outline"
              title="Change name"
              onPress={() => navigation.navigate('ChangeName')}
            />
            <LinkRow
              icon="domain"
              title="Memberships"
              description="Switch, or add one with a code"
              onPress={() => navigation.navigate('Memberships')}
            />
            {/* No event notifies an admin. */}
            {member.role !== 'admin' && <EmailSwitchRow />}
            <SyncRow />
          </RowCard>
        </Section>
        <Section title="Security">
          <RowCard>
            <LinkRow
              icon="lock-outline"
              title="Change password"
              onPress={() => navigation.navigate('ChangePassword')}
            />
            <OtherDevicesRow />
            <LinkRow
              isDestructive
              icon="delete-outline"
              title="Delete account"
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </RowCard>
        </Section>
        <SignOutButton />
        <AppText variant="detail" color="muted" className="text-center">
          Bargemark {Constants.expoConfig?.version}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
