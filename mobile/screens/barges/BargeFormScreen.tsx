import { bargeFieldsSchema, nameSchema, type Barge, type BargeFields } from '@bargemark/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { FormikProvider, useFormik, type FormikErrors } from 'formik';
import type { ReactElement } from 'react';
import { reach, type Schema } from 'yup';

import { RecordLoader } from '../../components/admin/RecordLoader';
import { FormTextField } from '../../components/form/FormTextField';
import { NEXT_FIELD_PROPS } from '../../components/form/nextFieldProps';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ActionButton } from '../../components/ui/ActionButton';
import { ContentCard } from '../../components/ui/ContentCard';
import { useClosingAction } from '../../hooks/useClosingAction';
import { useMemberContext } from '../../hooks/useServices';
import type { StackScreenProps } from '../../navigation/routes';
import { saveBarge } from '../../services/organization/bargeCommands';
import { formatDecimalText, parseDecimalText } from '../../utils/decimalText';
import { validateValue } from '../../utils/validateForm';

const DIMENSION_FIELDS = [
  { name: 'length', label: 'Length', ...NEXT_FIELD_PROPS },
  { name: 'breadth', label: 'Breadth', ...NEXT_FIELD_PROPS },
  {
    name: 'depth',
    label: 'Depth',
    hint: 'From keel to deck. No draft can be more than this.',
    returnKeyType: 'done',
  },
] as const;

type BargeTexts = Record<keyof BargeFields, string>;

interface BargeFormProps {
  /** Null for a new barge. */
  barge: Barge | null;
}

/** Returns the fields in `texts`, which are valid only if there are no `errors`. */
function parseBargeTexts(texts: BargeTexts): {
  fields: BargeFields;
  errors: FormikErrors<BargeTexts>;
} {
  const fields = { name: texts.name, length: 0, breadth: 0, depth: 0 };
  const nameError = validateValue(nameSchema, texts.name);
  const errors: FormikErrors<BargeTexts> = nameError ? { name: nameError } : {};
  for (const { name } of DIMENSION_FIELDS) {
    const { value, error } = parseDecimalText(
      texts[name],
      reach(bargeFieldsSchema, name) as Schema,
    );
    if (value === null) errors[name] = error;
    else fields[name] = value;
  }
  return { fields, errors };
}

function BargeForm({ barge }: BargeFormProps): ReactElement {
  const navigation = useNavigation();
  const context = useMemberContext();
  const form = useFormik<BargeTexts>({
    initialValues: {
      name: barge?.name ?? '',
      length: formatDecimalText(barge?.length ?? null),
      breadth: formatDecimalText(barge?.breadth ?? null),
      depth: formatDecimalText(barge?.depth ?? null),
    },
    validate: (texts) => parseBargeTexts(texts).errors,
    onSubmit: (texts) => handleSubmit(parseBargeTexts(texts).fields),
  });
  const runClosingAction = useClosingAction(form.dirty);

  function handleSubmit(fields: BargeFields): void {
    runClosingAction({
      perform: () => saveBarge(context, barge?.id ?? null, fields),
      successMessage: 'Barge saved',
      // A new barge needs its table next.
      closeScreen: barge
        ? undefined
        : (bargeId) => navigation.dispatch(StackActions.replace('Barge', { bargeId })),
    });
  }

  return (
    <Screen title={barge ? 'Edit barge' : 'Add barge'} subtitle={barge?.name}>
      <ScrollContent>
        <ContentCard>
          <FormikProvider value={form}>
            <FormTextField
              name="name"
              label="Barge name"
              autoCapitalize="words"
              autoCorrect={false}
              autoFocus={!barge}
              {...NEXT_FIELD_PROPS}
            />
            {DIMENSION_FIELDS.map((field) => (
              <FormTextField key={field.name} unit="m" keyboardType="decimal-pad" {...field} />
            ))}
          </FormikProvider>
          <ActionButton mode="contained" label="Save" onPress={form.handleSubmit} />
        </ContentCard>
      </ScrollContent>
    </Screen>
  );
}

export function BargeFormScreen({ route }: StackScreenProps<'BargeForm'>): ReactElement {
  const { bargeId } = route.params;
  if (!bargeId) return <BargeForm barge={null} />;
  return (
    <RecordLoader
      entity="barge"
      recordId={bargeId}
      renderScreen={(barge) => <BargeForm barge={barge} />}
    />
  );
}
