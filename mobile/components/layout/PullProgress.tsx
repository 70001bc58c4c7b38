import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { useSyncStatus } from '../../hooks/useServices';
import { formatCount } from '../../utils/formatText';
import { AppText } from '../ui/AppText';
import { ContentCard } from '../ui/ContentCard';

/** Shows how far a pull of several pages has come. */
export function PullProgress(): ReactElement | null {
  const pulledSurveyCount = useSyncStatus((status) => status.pulledSurveyCount);
  if (pulledSurveyCount === null) return null;
  return (
    <ContentCard>
      <AppText>Downloading: {formatCount(pulledSurveyCount, 'survey')} so far</AppText>
      <View className="h-1">
        <ProgressBar indeterminate />
      </View>
    </ContentCard>
  );
}
