import { canEditSurvey, formatNumber, type Survey } from '@bargemark/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { SearchModal } from '../../../components/form/SearchModal';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { ContentCard } from '../../../components/ui/ContentCard';
import { Icon } from '../../../components/ui/Icon';
import { STATUS_LABELS } from '../../../constants/labels';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useMember, useMemberContext } from '../../../hooks/useServices';
import { listUsableLightSurveys, startLightSurvey } from '../../../services/editor/relatedSurveys';
import { formatShortDate } from '../../../utils/formatDate';
import { getTownName } from '../../../utils/formatSurvey';
import { joinDetails } from '../../../utils/formatText';
import type { SurveyForm } from '../hooks/useSurveyForm';

const NO_LINK_OPTION = {
  value: 'none',
  label: 'No light survey',
  description: 'Light surveys of this barge are listed once they are submitted',
};

interface LightSurveyPickerProps {
  bargeId: string;
  value: string | undefined;
  onChange: (linkedSurveyId: string | null) => void;
  onClose: () => void;
}

interface LightSurveyCardProps extends Pick<SurveyForm, 'autosave' | 'changeField'> {
  bargeId: string;
  isDischarge: boolean;
  linkedSurvey: Survey | null;
}

function describeLightSurvey({ surveyDate, meanDraft }: Survey): string {
  return joinDetails(
    formatShortDate(surveyDate),
    meanDraft === null ? 'drafts not read yet' : `mean draft ${formatNumber(meanDraft, 3)}\u00a0m`,
  );
}

function LightSurveyPicker({
  bargeId,
  value,
  onChange,
  onClose,
}: LightSurveyPickerProps): ReactElement {
  const { data: surveys = [] } = useDatabaseQuery(['usableLightSurveys', bargeId], (reader) =>
    listUsableLightSurveys(reader, bargeId),
  );
  const options = surveys.map((survey, index) => ({
    value: survey.id,
    label: describeLightSurvey(survey),
    description: joinDetails(
      index === 0 && 'Suggested',
      survey.surveyNumber,
      getTownName(survey),
      STATUS_LABELS[survey.status],
    ),
  }));
  return (
    <SearchModal
      label="Light survey"
      options={[NO_LINK_OPTION, ...options]}
      value={value ?? NO_LINK_OPTION.value}
      searchPlaceholder="Date, number or place"
      emptyMessage={NO_LINK_OPTION.description}
      onChange={(chosenValue) =>
        onChange(chosenValue === NO_LINK_OPTION.value ? null : chosenValue)
      }
      onClose={onClose}
    />
  );
}

export const LightSurveyCard = memo(function LightSurveyCard({
  bargeId,
  isDischarge,
  linkedSurvey,
  autosave,
  changeField,
}: LightSurveyCardProps): ReactElement {
  const navigation = useNavigation();
  const context = useMemberContext();
  const member = useMember();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { data: [latestSurvey] = [] } = useDatabaseQuery(['latestLightSurvey', bargeId], (reader) =>
    listUsableLightSurveys(reader, bargeId, 1),
  );

  const needsLink = !linkedSurvey || linkedSurvey.status === 'rejected';
  const suggestedSurvey = needsLink ? latestSurvey : undefined;
  const editableSurvey = linkedSurvey && canEditSurvey(member, linkedSurvey) ? linkedSurvey : null;
  const canStartSurvey = needsLink && isDischarge;

  function openSurvey(surveyId: string): void {
    navigation.navigate('Survey', { surveyId }, { pop: true });
  }

  function handleOpenPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  const startSurvey = useAction(async () => {
    if (navigation.isFocused())
      openSurvey(await startLightSurvey(context, await autosave.saveForm()));
  });

  return (
    <View className="gap-2">
      <ContentCard
        contentClassName="flex-row items-center gap-3 px-4 py-2"
        onPress={handleOpenPicker}
      >
        <Icon name={linkedSurvey ? 'link-variant' : 'link-variant-off'} color="primary" />
        <View className="flex-1">
          <AppText variant="detail" color="muted">
            Light survey
          </AppText>
          <AppText>{linkedSurvey ? describeLightSurvey(linkedSurvey) : 'Not linked'}</AppText>
          {suggestedSurvey && (
            <AppText variant="detail" color="primary">
              Suggested: {describeLightSurvey(suggestedSurvey)}
            </AppText>
          )}
        </View>
        <Icon name="chevron-right" color="muted" />
      </ContentCard>
      {(suggestedSurvey ?? editableSurvey ?? canStartSurvey) && (
        <ButtonRow>
          {suggestedSurvey && (
            <ActionButton
              label="Link suggested"
              onPress={() => changeField('linkedSurveyId', suggestedSurvey.id)}
            />
          )}
          {canStartSurvey && (
            <ActionButton label="Start light survey" onPress={startSurvey.start} />
          )}
          {editableSurvey && (
            <ActionButton label="Open light survey" onPress={() => openSurvey(editableSurvey.id)} />
          )}
        </ButtonRow>
      )}
      {isPickerOpen && (
        <LightSurveyPicker
          bargeId={bargeId}
          value={linkedSurvey?.id}
          onChange={(linkedSurveyId) => changeField('linkedSurveyId', linkedSurveyId)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
});
