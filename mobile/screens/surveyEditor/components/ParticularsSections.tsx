import { LIMITS, type SurveyWarning } from '@bargemark/domain';
import type { ComponentProps, ReactElement } from 'react';

import { WrappingRow } from '../../../components/layout/WrappingRow';
import { WarningList } from '../../../components/survey/WarningList';
import { ContentCard } from '../../../components/ui/ContentCard';
import { Section } from '../../../components/ui/Section';
import { NUMBER_FORMATS } from '../../../services/editor/formFields';
import { DIMENSION_FIELDS, type TypedField } from '../../../services/editor/surveyForm';
import { FIELD_LABELS } from '../fieldLabels';
import type { SurveyForm } from '../hooks/useSurveyForm';

import { EditorField } from './EditorField';

interface ParticularsSectionsProps {
  form: SurveyForm;
  /** Those about the water density and the declared tonnes. */
  warnings: SurveyWarning[];
}

export function ParticularsSections({
  form: { values, errors, changeField },
  warnings,
}: ParticularsSectionsProps): ReactElement {
  const isLoaded = values.loadCondition === 'loaded';

  function getFieldProps(field: TypedField): ComponentProps<typeof EditorField> {
    return {
      path: field,
      label: FIELD_LABELS[field],
      value: values[field],
      error: errors[field],
      changeField,
    };
  }

  return (
    <>
      <Section title={isLoaded ? 'Water and cargo' : 'Water'}>
        <ContentCard>
          <EditorField
            {...getFieldProps('waterDensity')}
            unit={NUMBER_FORMATS.waterDensity.unit}
            hint={values.waterDensity === '' ? 'Fresh water (1.000 t/m³) is assumed' : undefined}
          />
          {isLoaded && (
            <>
              <EditorField {...getFieldProps('cargoName')} maxLength={LIMITS.nameLength} />
              <EditorField
                {...getFieldProps('declaredTonnes')}
                unit={NUMBER_FORMATS.declaredTonnes.unit}
              />
            </>
          )}
        </ContentCard>
        <WarningList warnings={warnings} />
      </Section>
      <Section title="Barge dimensions">
        <ContentCard>
          <WrappingRow>
            {DIMENSION_FIELDS.map((field) => (
              <EditorField
                key={field}
                {...getFieldProps(field)}
                unit={NUMBER_FORMATS[field].unit}
              />
            ))}
          </WrappingRow>
        </ContentCard>
      </Section>
      <Section title="For the report">
        <ContentCard>
          <EditorField {...getFieldProps('remarks')} multiline maxLength={LIMITS.commentLength} />
        </ContentCard>
      </Section>
    </>
  );
}
