import { createEmptySurveyFields } from '@bargemark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QueryState } from '../../components/feedback/QueryState';
import { SearchField } from '../../components/form/SearchField';
import { FloatingAction } from '../../components/layout/FloatingAction';
import { ListContent } from '../../components/layout/ListContent';
import { PullProgress } from '../../components/layout/PullProgress';
import { Screen } from '../../components/layout/Screen';
import { SyncButton } from '../../components/layout/SyncButton';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useDevice, useMembership } from '../../hooks/useServices';
import { toCalendarDate } from '../../utils/formatDate';

import { AttentionNotice } from './components/AttentionNotice';
import { CountCards } from './components/CountCards';
import { EmptyList } from './components/EmptyList';
import { FilterBar } from './components/FilterBar';
import { SurveyCard } from './components/SurveyCard';
import { NO_FILTERS, useSurveyList } from './hooks/useSurveyList';

const SYNC_BUTTON = <SyncButton />;

export function SurveyListScreen(): ReactElement {
  const navigation = useNavigation();
  const { clock, cryptography } = useDevice();
  const { member, organization } = useMembership();
  const { query, filters, isFiltered, changeFilters, loadNextPage } = useSurveyList();
  const refreshProps = usePullToRefresh();
  const canFilter = isFiltered || query.data?.length !== 0;

  function handleNewSurvey(): void {
    // A double tap would otherwise open two editors, each with its own id.
    if (!navigation.isFocused()) return;
    const initialFields = createEmptySurveyFields(toCalendarDate(clock.getCurrentTime()));
    navigation.navigate('Survey', { surveyId: cryptography.createId(), initialFields });
  }

  return (
    <Screen title="Surveys" subtitle={organization?.name} headerAction={SYNC_BUTTON}>
      <ListContent
        {...refreshProps}
        data={query.data}
        renderItem={({ item }) => <SurveyCard survey={item} />}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          <View className="gap-3">
            <AttentionNotice />
            <PullProgress />
            <CountCards
              selectedFilter={filters.statusFilter}
              onSelect={(statusFilter) => changeFilters({ statusFilter })}
            />
            {canFilter && (
              <>
                <SearchField
                  placeholder="Barge, client or number"
                  value={filters.searchText}
                  onChange={(searchText) => changeFilters({ searchText })}
                />
                <FilterBar filters={filters} onChange={changeFilters} />
              </>
            )}
          </View>
        }
        ListEmptyComponent={
          query.data ? (
            <EmptyList hasFilters={isFiltered} onClearFilters={() => changeFilters(NO_FILTERS)} />
          ) : (
            <QueryState query={query} />
          )
        }
      />
      {member.role === 'surveyor' && (
        <FloatingAction label="New survey" onPress={handleNewSurvey} />
      )}
    </Screen>
  );
}
