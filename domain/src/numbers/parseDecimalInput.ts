export type DecimalInput =
  | { status: 'valid'; value: number | null }
  | { status: 'invalid' }
  | { status: 'ambiguous'; decimalValue: number; groupedValue: number };

interface DecimalInputOptions {
  /** True for quantities that reach the thousands, where a comma may also group digits. */
  allowsGrouping?: boolean;
}

const UNGROUPED_PATTERN = /^-?(\d+([.,]\d*)?|[.,]\d+)$/;
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;
const GROUPED_FORMATS = [
  { pattern: /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/, groupSeparator: /,/g },
  { pattern: /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/, groupSeparator: /\./g },
  { pattern: /^[1-9]\d{0,2}(\s\d{3})+([.,]\d*)?$/, groupSeparator: /\s/g },
];

function parseUngrouped(text: string): number {
  return Number(text.replace(',', '.'));
}

function toDecimalInput(value: number): DecimalInput {
  return Number.isFinite(value) ? { status: 'valid', value } : { status: 'invalid' };
}

/** Parses typed `text` with a decimal comma or point. Blank text is valid, with a null value. */
export function parseDecimalInput(
  text: string,
  { allowsGrouping = false }: DecimalInputOptions = {},
): DecimalInput {
  const trimmed = text.trim();
  if (trimmed === '') return { status: 'valid', value: null };

  if (allowsGrouping && AMBIGUOUS_PATTERN.test(trimmed)) {
    return {
      status: 'ambiguous',
      decimalValue: parseUngrouped(trimmed),
      groupedValue: Number(trimmed.replace(',', '')),
    };
  }
  if (UNGROUPED_PATTERN.test(trimmed)) return toDecimalInput(parseUngrouped(trimmed));

  const format = GROUPED_FORMATS.find(({ pattern }) => pattern.test(trimmed));
  if (!allowsGrouping || !format) return { status: 'invalid' };
  return toDecimalInput(parseUngrouped(trimmed.replace(format.groupSeparator, '')));
}
