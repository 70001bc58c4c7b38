import type { Survey, SurveyReferences, SurveyWarning } from '@bargemark/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ActionBar } from '../../../components/layout/ActionBar';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { WarningList } from '../../../components/survey/WarningList';
import { Section } from '../../../components/ui/Section';
import { useResultHaptics } from '../hooks/useResultHaptics';
import type { SurveyForm } from '../hooks/useSurveyForm';
import { calculateLiveResult } from '../liveResult';

import { DraftActions } from './DraftActions';
import { DraftsCard } from './DraftsCard';
import { EditorButtons } from './EditorButtons';
import { EntryToolbar } from './EntryToolbar';
import { HeaderCard } from './HeaderCard';
import { LightSurveyCard } from './LightSurveyCard';
import { LocationChip } from './LocationChip';
import { ParticularsSections } from './ParticularsSections';
import { ResultLine } from './ResultLine';
import { SurveyNotices } from './SurveyNotices';
import { TanksCard } from './TanksCard';

type SectionName = 'drafts' | 'tanks' | 'particulars';

// A warning appears below the fields that cause it, so it does not move the one being typed in.
const WARNING_SECTIONS: Record<SurveyWarning['code'], SectionName> = {
  probable_misreading: 'drafts',
  excessive_list: 'drafts',
  excessive_deflection: 'drafts',
  no_light_survey: 'drafts',
  light_survey_shared: 'drafts',
  tank_in_one_survey: 'tanks',
  water_density_in_one_survey: 'particulars',
  declared_tonnes_differ: 'particulars',
};

// In dp at the normal font size. Below it, fixed buttons would leave no room for the form.
const MIN_FIXED_BUTTONS_HEIGHT = 480;

interface WorksheetProps {
  surveyId: string;
  storedSurvey: Survey | null;
  form: SurveyForm;
  references: SurveyReferences;
}

export function Worksheet({
  surveyId,
  storedSurvey,
  form,
  references,
}: WorksheetProps): ReactElement {
  const { values, autosave, changeField, changeValues } = form;
  const { client, barge, linkedSurvey } = references;
  const isLight = values.loadCondition === 'light';
  const result = calculateLiveResult(form, values.tanks, references);
  useResultHaptics(result);
  const { height, fontScale } = useWindowDimensions();
  const hasFixedButtons = height / fontScale >= MIN_FIXED_BUTTONS_HEIGHT;

  function getWarnings(section: SectionName): SurveyWarning[] {
    return result.warnings.filter(({ code }) => WARNING_SECTIONS[code] === section);
  }

  const buttons = (
    <EditorButtons
      autosave={autosave}
      photoCount={storedSurvey?.photos.length ?? 0}
      hasInvalidField={result.blocker?.kind === 'invalidField'}
      canSubmit={result.blocker === null}
    />
  );

  return (
    <>
      <ScrollContent>
        {storedSurvey && <SurveyNotices survey={storedSurvey} />}
        <HeaderCard
          surveyId={surveyId}
          type={values.type}
          loadCondition={values.loadCondition}
          surveyDate={values.surveyDate}
          clientId={client?.id ?? null}
          bargeId={barge?.id ?? null}
          changeField={changeField}
          changeValues={changeValues}
        />
        {barge && !isLight && (
          <LightSurveyCard
            bargeId={barge.id}
            isDischarge={values.type === 'discharge'}
            linkedSurvey={linkedSurvey}
            autosave={autosave}
            changeField={changeField}
          />
        )}
        <LocationChip storedSurvey={storedSurvey} onPosition={autosave.setPosition} />
        <Section title="Drafts">
          <DraftsCard form={form} barge={barge} />
          <WarningList warnings={getWarnings('drafts')} />
        </Section>
        <TanksCard tanks={values.tanks} changeField={changeField} />
        <WarningList warnings={getWarnings('tanks')} />
        <ParticularsSections form={form} warnings={getWarnings('particulars')} />
        {!hasFixedButtons && buttons}
        {storedSurvey && (
          <DraftActions
            surveyId={surveyId}
            isLight={isLight}
            canDelete={storedSurvey.status === 'draft'}
            autosave={autosave}
          />
        )}
      </ScrollContent>
      <ActionBar>
        <ResultLine result={result} isLight={isLight} />
        {hasFixedButtons && buttons}
      </ActionBar>
      <EntryToolbar result={result} />
    </>
  );
}
