import type { Membership } from '@bargemark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { ContentCard } from '../../../components/ui/ContentCard';
import { ROLE_LABELS } from '../../../constants/labels';
import { joinDetails } from '../../../utils/formatText';

interface MembershipCardProps {
  membership: Membership;
  isCurrent: boolean;
  onSwitch: () => void;
}

export function MembershipCard({
  membership: { organizationName, role, clientName },
  isCurrent,
  onSwitch,
}: MembershipCardProps): ReactElement {
  return (
    <ContentCard
      contentClassName="flex-row items-center gap-3 p-4"
      onPress={isCurrent ? undefined : onSwitch}
    >
      <View className="flex-1">
        <AppText variant="strong">{organizationName}</AppText>
        <AppText variant="detail" color="muted">
          {joinDetails(ROLE_LABELS[role], clientName)}
        </AppText>
      </View>
      {isCurrent ? (
        <Badge label="Current" icon="check" tone="success" />
      ) : (
        <AppText variant="strong" color="primary">
          Switch
        </AppText>
      )}
    </ContentCard>
  );
}
