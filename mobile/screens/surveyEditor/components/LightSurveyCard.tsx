import { canEditSurvey, type Survey } from '@bargemark/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { ContentCard } from '../../../components/ui/ContentCard';
import { Icon } from '../../../components/ui/Icon';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useMember, useMemberContext } from '../../../hooks/useServices';
import { listUsableLightSurveys, startLightSurvey } from '../../../services/editor/relatedSurveys';
import { describeLightSurvey } from '../describeLightSurvey';
import type { SurveyForm } from '../hooks/useSurveyForm';

import { LightSurveyPicker } from './LightSurveyPicker';

interface LightSurveyCardProps extends Pick<SurveyForm, 'autosave' | 'changeField'> {
  bargeId: string;
  isDischarge: boolean;
  linkedSurvey: Survey | null;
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
    if (!navigation.isFocused()) return;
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
