import type { Role } from '@bargemark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { LinkRow } from '../../../components/ui/LinkRow';
import { RowCard } from '../../../components/ui/RowCard';
import { Section } from '../../../components/ui/Section';
import { ROLE_LABELS } from '../../../constants/labels';
import type { OrganizationOverview } from '../../../services/organization/organizationOverview';

const APPROVAL_ROLES: Role[] = ['surveyor', 'broker', 'client'];

interface SetupChecklistProps {
  overview: OrganizationOverview;
}

/** Lists what a first approved survey needs, until all of it is there. */
export function SetupChecklist({ overview }: SetupChecklistProps): ReactElement | null {
  const navigation = useNavigation();
  const { clientCount, bargeCount, bargeIdsWithoutTable, roles } = overview;
  const [bargeId] = bargeIdsWithoutTable;

  const steps = [
    {
      title: 'Add a client',
      isDone: clientCount > 0,
      onPress: () => navigation.navigate('ClientForm', {}),
    },
    {
      title: 'Add a barge',
      isDone: bargeCount > 0,
      onPress: () => navigation.navigate('BargeForm', {}),
    },
    {
      title: 'Import its displacement table',
      isDone: bargeCount > bargeIdsWithoutTable.length,
      onPress: () =>
        bargeId ? navigation.navigate('Barge', { bargeId }) : navigation.navigate('BargeForm', {}),
    },
    ...APPROVAL_ROLES.map((role) => ({
      title: `Invite a ${ROLE_LABELS[role].toLowerCase()}`,
      isDone: roles.includes(role),
      onPress: () => navigation.navigate('MemberForm', { initialRole: role }),
    })),
  ];
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  if (doneCount === steps.length) return null;

  return (
    <Section
      title="Set up your firm"
      action={
        <AppText variant="label" color="muted">{`${doneCount} of ${steps.length} done`}</AppText>
      }
    >
      <RowCard>
        {steps.map(({ title, isDone, onPress }) =>
          isDone ? (
            <View
              key={title}
              accessible
              accessibilityLabel={`${title}: done`}
              className="min-h-12 flex-row items-center gap-4 px-4"
            >
              <Icon name="check-circle" color="success" />
              <AppText color="muted" className="flex-1">
                {title}
              </AppText>
            </View>
          ) : (
            <LinkRow key={title} icon="circle-outline" title={title} onPress={onPress} />
          ),
        )}
      </RowCard>
    </Section>
  );
}
