import { canEditSurvey, DomainError, type Survey, type SurveyFields } from '@bargemark/domain';
import { Mutex } from 'async-mutex';
import isDeepEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getPullState } from '../../core/database/pullState';
import { findRecord } from '../../core/database/records';
import type { Unsubscribe } from '../../core/device/system';
import { hasErrorCode } from '../../core/http/errors';
import type { MemberContext } from '../memberContext';
import { dropMissingReferences } from '../surveys/dropMissingReferences';
import { deleteDraft, saveSurvey } from '../surveys/surveyCommands';
import { getSurveyReferences } from '../surveys/surveyQueries';
import { createStaleRevisionError, hasSameFields } from '../surveys/surveyRevision';

import { formatSurveyValues, parseSurveyValues, type SurveyValues } from './surveyForm';

export const AUTOSAVE_DELAY_MS = 1_000;

export interface Position {
  lat: number;
  lng: number;
}

interface AutosaveOptions {
  surveyId: string;
  /** Null for a new survey. */
  storedSurvey: Survey | null;
  initialValues: SurveyValues;
  /** Returns false while another screen covers the editor. */
  isFocused: () => boolean;
  /** Called when unsaved input has become a conflict copy. */
  onConflict: () => void;
}

interface AutosaveStatus {
  hasUnsavedInput: boolean;
  /** True from a failed write until the next successful one. */
  hasFailed: boolean;
  isDeleted: boolean;
}

export interface SurveyAutosave {
  statusStore: StoreApi<AutosaveStatus>;
  /** Follows the database and the app's lifecycle. `onReplace` gets a change made elsewhere. */
  start: (onReplace: (values: SurveyValues) => void) => Unsubscribe;
  setValues: (values: SurveyValues) => void;
  /** A position is no edit: alone, it creates neither a record nor a conflict copy. */
  setPosition: (position: Position) => void;
  /** Stores any unsaved input, and resolves to false if that failed. */
  saveChanges: () => Promise<boolean>;
  /** Stores the form, even an untouched one, and resolves to the survey that it displays. */
  saveForm: () => Promise<Survey>;
  deleteSurvey: () => Promise<void>;
}

/** Keeps one open editor and its stored survey in step. One operation runs at a time. */
export function createSurveyAutosave(
  context: MemberContext,
  { surveyId, storedSurvey: initialSurvey, initialValues, isFocused, onConflict }: AutosaveOptions,
): SurveyAutosave {
  const { database, device } = context;
  const mutex = new Mutex();
  const statusStore = createStore(() => ({
    hasUnsavedInput: false,
    hasFailed: false,
    isDeleted: false,
  }));

  // A deleted or locked survey never replaces this, so a late save of it can only conflict.
  let displayedSurvey = initialSurvey;
  let values = initialValues;
  let savedValues = initialValues;
  let unsavedPosition: Position | null = null;
  let cancelTimer: Unsubscribe | undefined;
  let onReplace: ((storedValues: SurveyValues) => void) | undefined;

  function hasUnsavedInput(): boolean {
    return !statusStore.getState().isDeleted && !isDeepEqual(values, savedValues);
  }

  /** Adds what the form does not hold: the stored position and photos. */
  function completeFields(fields: SurveyFields): SurveyFields {
    const { lat, lng, photos } = displayedSurvey ?? fields;
    return { ...fields, lat, lng, photos };
  }

  async function findEditableSurvey(): Promise<Survey | null> {
    const survey = await database.read((reader) => findRecord(reader, 'survey', surveyId));
    return survey && canEditSurvey(context.membershipStore.getState().member, survey)
      ? survey
      : null;
  }

  function adoptSurvey(survey: Survey): void {
    displayedSurvey = survey;
    values = savedValues = formatSurveyValues(survey, values);
    onReplace?.(values);
  }

  /** Reads the database under the mutex, so it never takes an own save for a change elsewhere. */
  async function followStoredSurvey(): Promise<Survey | null> {
    const survey = await findEditableSurvey();
    if (!survey) return null;
    const isFormUnaffected =
      displayedSurvey && hasSameFields(completeFields(survey), displayedSurvey);
    if (isFormUnaffected) displayedSurvey = survey;
    else if (!hasUnsavedInput()) adoptSurvey(survey);
    return survey;
  }

  async function writeForm(): Promise<Survey> {
    const [writtenValues, writtenPosition] = [values, unsavedPosition];
    const input = { ...completeFields(parseSurveyValues(values).fields), ...writtenPosition };
    const [references, { completedAt }] = await database.read((reader) =>
      Promise.all([getSurveyReferences(reader, surveyId, input), getPullState(reader)]),
    );
    // Until a full pull ends, a record that is missing here may still exist on the server.
    const fields = completedAt === null ? input : dropMissingReferences(input, references);

    if (!displayedSurvey || !hasSameFields(fields, displayedSurvey)) {
      try {
        displayedSurvey = await saveSurvey(context, { surveyId, displayedSurvey, fields });
      } catch (error) {
        if (hasErrorCode(error, 'version_conflict')) await settleConflict(writtenValues);
        throw error;
      }
    }
    savedValues = writtenValues;
    if (unsavedPosition === writtenPosition) unsavedPosition = null;
    return displayedSurvey;
  }

  async function settleConflict(copiedValues: SurveyValues): Promise<void> {
    savedValues = copiedValues;
    const survey = await findEditableSurvey();
    if (survey) adoptSurvey(survey);
    onConflict();
  }

  async function writeChanges(): Promise<void> {
    if (!hasUnsavedInput() && !(unsavedPosition && displayedSurvey)) return;
    const survey = await followStoredSurvey();
    // Under another screen, a new version would invalidate the survey that is being signed.
    if (hasUnsavedInput() || (survey && isFocused())) await writeForm();
  }

  async function handleCommit(): Promise<void> {
    const survey = await followStoredSurvey();
    // The form could not adopt the change, so this write keeps its input as a conflict copy.
    if (survey && survey !== displayedSurvey) await writeForm();
  }

  function publishStatus(hasFailed = statusStore.getState().hasFailed): void {
    const isUnsaved = hasUnsavedInput();
    statusStore.setState({ hasUnsavedInput: isUnsaved, hasFailed: hasFailed && isUnsaved });
  }

  async function runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      const result = await mutex.runExclusive(operation);
      publishStatus();
      return result;
    } catch (error) {
      publishStatus(true);
      throw error;
    }
  }

  async function runInBackground(operation: () => Promise<void>): Promise<boolean> {
    try {
      await runExclusive(operation);
      return true;
    } catch (error) {
      if (!(error instanceof DomainError)) device.crashReporter.reportError(error);
      return hasErrorCode(error, 'version_conflict');
    }
  }

  function saveChanges(): Promise<boolean> {
    cancelTimer?.();
    return runInBackground(writeChanges);
  }

  return {
    statusStore,
    saveChanges,
    start: (handler) => {
      onReplace = handler;
      const subscriptions = [
        database.onCommit(() => void runInBackground(handleCommit)),
        device.lifecycle.onChange(() => void saveChanges()),
      ];
      context.beforeCloseHandlers.add(saveChanges);
      return () => {
        onReplace = undefined;
        subscriptions.forEach((unsubscribe) => unsubscribe());
        context.beforeCloseHandlers.delete(saveChanges);
        void saveChanges();
      };
    },
    setValues: (newValues) => {
      values = newValues;
      publishStatus();
      cancelTimer?.();
      cancelTimer = device.clock.startTimer(() => void saveChanges(), AUTOSAVE_DELAY_MS);
    },
    setPosition: ({ lat, lng }) => {
      unsavedPosition = { lat, lng };
      void saveChanges();
    },
    saveForm: () =>
      runExclusive(async () => {
        const isUnavailable = !(await followStoredSurvey()) && displayedSurvey !== null;
        if (isUnavailable) throw createStaleRevisionError(surveyId);
        return writeForm();
      }),
    deleteSurvey: () =>
      runExclusive(async () => {
        if (displayedSurvey) await deleteDraft(context, displayedSurvey);
        statusStore.setState({ isDeleted: true });
      }),
  };
}
