import { DomainError, type ErrorCode } from '@bargemark/domain';
import { FormikProvider } from 'formik';
import type { ReactElement, ReactNode } from 'react';

import type { Tone } from '../../constants/colors';
import type { RequestForm } from '../../hooks/useRequestForm';
import { describeError } from '../../utils/describeError';
import { Notice } from '../feedback/Notice';
import { ActionButton } from '../ui/ActionButton';
import { ContentCard } from '../ui/ContentCard';

export type RefusalTexts = Partial<Record<ErrorCode, string>>;

interface RequestFormCardProps<Values> {
  form: RequestForm<Values>;
  submitLabel: string;
  children: ReactNode;
  tone?: Tone;
  /** Replaces the general text of an error code that means something narrower in this form. */
  refusalTexts?: RefusalTexts;
}

/** A card with the fields of `form`, the failure of its last request, and its submit button. */
export function RequestFormCard<Values>({
  form: { formik, submit, isPending, error },
  submitLabel,
  children,
  tone,
  refusalTexts,
}: RequestFormCardProps<Values>): ReactElement {
  const refusalText = error instanceof DomainError ? refusalTexts?.[error.code] : undefined;
  return (
    <ContentCard>
      <FormikProvider value={formik}>{children}</FormikProvider>
      {error && <Notice tone="danger" message={refusalText ?? describeError(error)} />}
      <ActionButton
        mode="contained"
        tone={tone}
        label={submitLabel}
        isPending={isPending}
        onPress={submit}
      />
    </ContentCard>
  );
}
