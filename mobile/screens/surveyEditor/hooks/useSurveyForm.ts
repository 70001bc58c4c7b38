import type { Survey, SurveyFields } from '@bargemark/domain';
import { useNavigation } from '@react-navigation/native';
import { useFormik, type FormikHelpers } from 'formik';
import { useEffect, useLayoutEffect, useMemo, useState } from 'react';

import { useToast } from '../../../components/feedback/Toast';
import { useMemberContext } from '../../../hooks/useServices';
import { createSurveyAutosave, type SurveyAutosave } from '../../../services/editor/surveyAutosave';
import {
  formatSurveyValues,
  parseSurveyValues,
  type ParsedSurvey,
  type SurveyValues,
} from '../../../services/editor/surveyForm';

const CONFLICT_MESSAGE = 'This survey was changed elsewhere. What you typed is kept in a copy.';

/** formik's `setFieldValue`. Its identity is stable, so fields can be memoized. */
export type ChangeField = (path: string, value: unknown) => unknown;

export interface SurveyForm extends ParsedSurvey {
  values: SurveyValues;
  changeField: ChangeField;
  changeValues: FormikHelpers<SurveyValues>['setValues'];
  autosave: SurveyAutosave;
}

/** Holds the editor's input and keeps it saved. It reads its arguments on the first render only. */
export function useSurveyForm(
  surveyId: string,
  storedSurvey: Survey | null,
  initialFields: SurveyFields,
): SurveyForm {
  const navigation = useNavigation();
  const context = useMemberContext();
  const showToast = useToast();
  const [initialValues] = useState(() => formatSurveyValues(initialFields));
  const [autosave] = useState(() =>
    createSurveyAutosave(context, {
      surveyId,
      storedSurvey,
      initialValues,
      isFocused: () => navigation.isFocused(),
      onConflict: () => showToast(CONFLICT_MESSAGE, 'danger'),
    }),
  );

  // Parsing validates too. formik's asynchronous validation would render twice more for each key.
  const { values, setFieldValue, setValues } = useFormik({
    initialValues,
    validateOnChange: false,
    onSubmit: autosave.saveChanges,
  });
  const parsedSurvey = useMemo(() => parseSurveyValues(values), [values]);

  // A layout effect runs before the next event or response, so no save misses a keystroke.
  useLayoutEffect(() => autosave.setValues(values), [autosave, values]);
  useEffect(
    () => autosave.start((storedValues) => void setValues(storedValues)),
    [autosave, setValues],
  );
  useEffect(
    () => navigation.addListener('blur', () => void autosave.saveChanges()),
    [navigation, autosave],
  );
  // A position that arrived under another screen is stored on return.
  useEffect(
    () => navigation.addListener('focus', () => void autosave.saveChanges()),
    [navigation, autosave],
  );

  return { ...parsedSurvey, values, changeField: setFieldValue, changeValues: setValues, autosave };
}
