import type { Survey, SurveyFields } from '@bargemark/domain';
import { keepPreviousData } from '@tanstack/react-query';
import { isToday } from 'date-fns/isToday';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { StatusBadge } from '../../components/survey/StatusBadge';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { getSurveyReferences } from '../../services/surveys/surveyQueries';
import { formatShortDate, formatTime } from '../../utils/formatDate';
import { joinDetails } from '../../utils/formatText';

import { SaveFailureNotice } from './components/SaveFailureNotice';
import { Worksheet } from './components/Worksheet';
import { useLeaveGuard } from './hooks/useLeaveGuard';
import { useSurveyForm } from './hooks/useSurveyForm';

interface SurveyEditorProps {
  surveyId: string;
  /** Null until the first save of a new survey. */
  storedSurvey: Survey | null;
  initialFields: SurveyFields;
}

function describeLastSave({ updatedAt }: Survey): string {
  return `Saved ${isToday(updatedAt) ? formatTime(updatedAt) : formatShortDate(updatedAt)}`;
}

export function SurveyEditor({
  surveyId,
  storedSurvey,
  initialFields,
}: SurveyEditorProps): ReactElement {
  const form = useSurveyForm(surveyId, storedSurvey, initialFields);
  useLeaveGuard(form);

  const { clientId, bargeId, linkedSurveyId } = form.fields;
  const query = useDatabaseQuery(
    ['surveyReferences', surveyId, clientId, bargeId, linkedSurveyId],
    (reader) => getSurveyReferences(reader, surveyId, { clientId, bargeId, linkedSurveyId }),
    { placeholderData: keepPreviousData },
  );
  const references = query.data;

  const status = storedSurvey?.status ?? 'draft';
  const statusBadge = useMemo(
    () => (
      <View className="pr-3">
        <StatusBadge status={status} />
      </View>
    ),
    [status],
  );

  return (
    <Screen
      title={references?.barge?.name ?? (bargeId ? 'Survey' : 'New survey')}
      subtitle={joinDetails(
        storedSurvey && describeLastSave(storedSurvey),
        references?.client?.name,
      )}
      headerAction={statusBadge}
    >
      <SaveFailureNotice autosave={form.autosave} />
      {references ? (
        <Worksheet
          surveyId={surveyId}
          storedSurvey={storedSurvey}
          form={form}
          references={references}
        />
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}
