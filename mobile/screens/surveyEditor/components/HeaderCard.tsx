import { LOAD_CONDITIONS, SURVEY_TYPES, type SurveyFields } from '@bargemark/domain';
import { memo, useState, type ReactElement } from 'react';

import { DateField } from '../../../components/form/DateField';
import { SearchPicker } from '../../../components/form/SearchPicker';
import { SegmentedField } from '../../../components/form/SegmentedField';
import { SelectField } from '../../../components/form/SelectField';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { ContentCard } from '../../../components/ui/ContentCard';
import { Icon } from '../../../components/ui/Icon';
import { LOAD_CONDITION_LABELS, SURVEY_TYPE_LABELS } from '../../../constants/labels';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useMemberContext } from '../../../hooks/useServices';
import { getBargeDefaults, replaceBargeDefaults } from '../../../services/editor/bargeDefaults';
import { listBarges, type BargeSummary } from '../../../services/organization/bargeQueries';
import { listClients } from '../../../services/organization/clientQueries';
import { formatShortDate } from '../../../utils/formatDate';
import { formatDimensions } from '../../../utils/formatSurvey';
import { joinDetails } from '../../../utils/formatText';
import type { SurveyForm } from '../hooks/useSurveyForm';

const TYPE_OPTIONS = SURVEY_TYPES.map((value) => ({ value, label: SURVEY_TYPE_LABELS[value] }));
const CONDITION_OPTIONS = LOAD_CONDITIONS.map((value) => ({
  value,
  label: LOAD_CONDITION_LABELS[value],
}));

interface HeaderCardProps
  extends
    Pick<SurveyFields, 'type' | 'loadCondition' | 'surveyDate' | 'clientId' | 'bargeId'>,
    Pick<SurveyForm, 'changeField' | 'changeValues'> {
  surveyId: string;
}

function describeBarge({ length, breadth, depth, tableRowCount }: BargeSummary): string {
  return joinDetails(
    formatDimensions({ lengthM: length, breadthM: breadth, depthM: depth }),
    tableRowCount === null && 'No table yet',
  );
}

/** The survey's header. It shrinks to one line once it is complete, to keep the drafts in view. */
export const HeaderCard = memo(function HeaderCard({
  surveyId,
  type,
  loadCondition,
  surveyDate,
  clientId,
  bargeId,
  changeField,
  changeValues,
}: HeaderCardProps): ReactElement {
  const { database, device } = useMemberContext();
  const [isReopened, setIsReopened] = useState(false);
  const isComplete = clientId !== null && bargeId !== null;
  const isExpanded = isReopened || !isComplete;
  const { data: clients } = useDatabaseQuery(['clients'], listClients, { enabled: isExpanded });
  const { data: barges } = useDatabaseQuery(['barges'], listBarges, { enabled: isExpanded });

  const chooseBarge = useAction(async (chosenId: string) => {
    const previous = await database.read((reader) => getBargeDefaults(reader, bargeId, surveyId));
    const next = await database.read((reader) => getBargeDefaults(reader, chosenId, surveyId));
    await changeValues((values) =>
      replaceBargeDefaults(values, previous, next, device.cryptography.createId),
    );
  });

  if (!isExpanded) {
    const summary = joinDetails(
      SURVEY_TYPE_LABELS[type],
      LOAD_CONDITION_LABELS[loadCondition],
      formatShortDate(surveyDate),
    );
    return (
      <ContentCard
        contentClassName="min-h-12 flex-row items-center gap-3 px-4 py-2"
        accessibilityLabel={`Change details: ${summary}`}
        onPress={() => setIsReopened(true)}
      >
        <Icon name="clipboard-text-outline" color="primary" />
        <AppText className="flex-1">{summary}</AppText>
        <Icon name="chevron-down" color="muted" />
      </ContentCard>
    );
  }

  return (
    <ContentCard>
      <SegmentedField
        options={TYPE_OPTIONS}
        value={type}
        onChange={(value) => changeField('type', value)}
      />
      <SegmentedField
        options={CONDITION_OPTIONS}
        value={loadCondition}
        onChange={(value) => changeField('loadCondition', value)}
      />
      <DateField
        label="Date"
        value={surveyDate}
        onChange={(value) => changeField('surveyDate', value)}
      />
      <SelectField
        label="Client"
        options={clients?.map(({ id, name }) => ({ value: id, label: name })) ?? []}
        value={clientId}
        hint={clients?.length === 0 ? 'No clients yet. Ask your admin to add one.' : undefined}
        onChange={(value) => changeField('clientId', value)}
      />
      <SearchPicker
        label="Barge"
        options={(barges ?? []).map((barge) => ({
          value: barge.id,
          label: barge.name,
          description: describeBarge(barge),
          searchText: barge.name,
        }))}
        value={bargeId}
        searchPlaceholder="Barge name"
        emptyMessage="Ask your admin to add the barge. You can enter the readings now and choose it later."
        onChange={chooseBarge.start}
      />
      {isComplete && (
        <ActionButton
          mode="text"
          icon="chevron-up"
          label="Hide details"
          onPress={() => setIsReopened(false)}
        />
      )}
    </ContentCard>
  );
});
