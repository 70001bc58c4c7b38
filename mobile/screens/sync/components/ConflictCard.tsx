import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { ContentCard } from '../../../components/ui/ContentCard';
import { Icon } from '../../../components/ui/Icon';
import type { ConflictDetails } from '../../../services/sync/conflictDetails';
import { describeConflict } from '../syncTexts';

interface ConflictCardProps {
  conflict: ConflictDetails;
}

export function ConflictCard({ conflict }: ConflictCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ContentCard
      contentClassName="flex-row items-center gap-3 px-4 py-3"
      onPress={() => navigation.navigate('Conflict', { conflictId: conflict.copy.id })}
    >
      <View className="flex-1 gap-0.5">
        <AppText variant="strong">{conflict.surveyName}</AppText>
        <AppText variant="detail" color="warning">
          {describeConflict(conflict)}
        </AppText>
      </View>
      <Icon name="chevron-right" color="muted" />
    </ContentCard>
  );
}
