import type { Survey } from '@bargemark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SignatureImage } from '../../../components/survey/SignatureImage';
import { AppText } from '../../../components/ui/AppText';
import { ContentCard } from '../../../components/ui/ContentCard';
import { Icon } from '../../../components/ui/Icon';
import { useMember } from '../../../hooks/useServices';
import { getHistorySteps } from '../historySteps';

interface HistoryCardProps {
  survey: Survey;
}

export function HistoryCard({ survey }: HistoryCardProps): ReactElement {
  const { role } = useMember();
  return (
    <ContentCard>
      {getHistorySteps(survey, role).map(({ key, title, detail, icon, tone, comment, svgPath }) => (
        <View key={key} className="flex-row gap-3">
          <Icon name={icon} color={tone} />
          <View accessible className="flex-1">
            <AppText variant="strong">{title}</AppText>
            {detail !== null && (
              <AppText variant="detail" color="muted">
                {detail}
              </AppText>
            )}
            {comment !== undefined && <AppText className="mt-1">{comment}</AppText>}
          </View>
          {svgPath !== undefined && (
            <View
              accessible
              accessibilityRole="image"
              accessibilityLabel="Signature"
              className="h-10 w-20"
            >
              <SignatureImage svgPath={svgPath} strokeWidth={8} />
            </View>
          )}
        </View>
      ))}
    </ContentCard>
  );
}
