import { formatNumber } from '@bargemark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { ContentCard } from '../../../components/ui/ContentCard';
import { Icon } from '../../../components/ui/Icon';
import { BLANK_VALUE } from '../../../constants/labels';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useMember } from '../../../hooks/useServices';
import { countSurveys } from '../../../services/surveys/surveyList';
import {
  getFilteredStatuses,
  ROLE_COUNT_CARDS,
  STATUS_FILTER_STYLES,
  type CountCardDefinition,
  type StatusFilter,
} from '../statusFilters';

interface CountCardProps extends CountCardDefinition {
  isSelected: boolean;
  onPress: () => void;
}

interface CountCardsProps {
  selectedFilter: StatusFilter | null;
  onSelect: (statusFilter: StatusFilter | null) => void;
}

function CountCard({ label, statusFilter, isSelected, onPress }: CountCardProps): ReactElement {
  const { data: surveyCount } = useDatabaseQuery(['surveyCount', statusFilter], (reader) =>
    countSurveys(reader, getFilteredStatuses(statusFilter)),
  );
  const { icon, tone } = STATUS_FILTER_STYLES[statusFilter];
  return (
    <View className="flex-1">
      <ContentCard
        contentClassName={`rounded-xl border-2 p-2.5 ${isSelected ? 'border-primary' : 'border-surface'}`}
        accessibilityLabel={`${label}: ${surveyCount ?? 'counting'}`}
        isSelected={isSelected}
        onPress={onPress}
      >
        <View className="flex-row items-center gap-2">
          <Icon name={icon} color={tone} />
          <AppText variant="title" className="flex-1" numberOfLines={1} adjustsFontSizeToFit>
            {surveyCount === undefined ? BLANK_VALUE : formatNumber(surveyCount, 0)}
          </AppText>
        </View>
        <AppText variant="detail" color="muted" numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </AppText>
      </ContentCard>
    </View>
  );
}

export function CountCards({ selectedFilter, onSelect }: CountCardsProps): ReactElement {
  const { role } = useMember();
  return (
    <View className="flex-row gap-2">
      {ROLE_COUNT_CARDS[role].map((card) => {
        const isSelected = card.statusFilter === selectedFilter;
        return (
          <CountCard
            key={card.statusFilter}
            {...card}
            isSelected={isSelected}
            onPress={() => onSelect(isSelected ? null : card.statusFilter)}
          />
        );
      })}
    </View>
  );
}
