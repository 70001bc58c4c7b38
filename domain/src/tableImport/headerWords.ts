import type { DisplacementUnit, DraftUnit, RowField } from '../types/tableImport';

// Each pattern covers English, Dutch, German and French, and applies to normalized text.
const NAME_PATTERNS: Record<RowField, RegExp> = {
  draftM: /draft|draught|immersion|diepgang|inzinking|tiefgang|tauch|tirant|enfoncement/,
  tonnes: /\bdisp|verplaatsing|verdrae?ng|deplacement/,
};
const RELATED_PATTERNS: Record<RowField, RegExp> = {
  draftM: /depth|diepte|tiefe|profondeur/,
  tonnes: /\b(m?t|m3|tons?)\b|tonn|volum|weight|gewicht|poids|inhoud|laadvermogen|tragfa|lourd/,
};
const RATE_PATTERN = /\btpc|\b(per|pro|par|je) (cm|[cz]enti)|\b(t|m3|ton[a-z]*) cm\b/;
const UNRELATED_PATTERN =
  /\b(n[or]?|row|index|rij|zeile|ligne)\b|freeboard|vrijboord|freibord|franc bord/;
const SUMMARY_PATTERN = /^(totaa?l|sum|summe|gesamt|somme)\b|densit|dichte|dichtheid/;

const CENTIMETRE_PATTERN = /\bcm\b|[cz]entimet/;
const METRE_PATTERN = /\b(m|meters?|metern|metres?)\b/;
const TONNE_PATTERN = /\b(m?t|tons?|tonnes?|tonnen)\b/;
const VOLUME_PATTERN = /\b(m3|cbm)\b|volum|cubic|kubi|cubes?\b|inhoud/;
const UNSUPPORTED_UNIT_PATTERNS: Record<RowField, RegExp> = {
  draftM: /\b(mm|dm|(milli|de[cz]i)met[a-z]+|ft|feet|foot|inch|inches)\b/,
  tonnes: /\b(kg(?! (d?m3|l)\b)|lbs?|(short|long) tons?)\b/,
};

/** Returns the words of `text` in lowercase, without accents, punctuation or leading digits. */
function normalizeWords(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f^]/g, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/\b\d+/g, '');
}

/** Returns whether `header` names the draft or the displacement. */
export function isFieldName(header: string): boolean {
  return Object.values(NAME_PATTERNS).some((pattern) => pattern.test(normalizeWords(header)));
}

/** Returns how well `header` fits `field`: 0 is neutral, and a negative score is another quantity. */
export function scoreHeader(header: string, field: RowField): number {
  const words = normalizeWords(header);
  if (RATE_PATTERN.test(words)) return -1;
  if (NAME_PATTERNS[field].test(words)) return 2;
  if (NAME_PATTERNS.draftM.test(words) || UNRELATED_PATTERN.test(words)) return -1;
  // "T" is also the symbol of the draft, as in "T (m)".
  if (findDraftUnit(header)) return field === 'draftM' ? 1 : -1;
  return RELATED_PATTERNS[field].test(words) ? 1 : 0;
}

export function findDraftUnit(text: string): DraftUnit | null {
  const words = normalizeWords(text);
  const isCentimetres = CENTIMETRE_PATTERN.test(words);
  if (isCentimetres === METRE_PATTERN.test(words)) return null;
  return isCentimetres ? 'cm' : 'm';
}

export function findDisplacementUnit(text: string): DisplacementUnit | null {
  // A density in t/m³ names both units and is neither.
  const words = normalizeWords(text).replace(/\b(t|kg) m3\b/g, '');
  if (TONNE_PATTERN.test(words)) return 't';
  return VOLUME_PATTERN.test(words) ? 'm3' : null;
}

/** Returns the unit in `header` that the import cannot convert, or null if there is none. */
export function findUnsupportedUnit(header: string, field: RowField): string | null {
  return UNSUPPORTED_UNIT_PATTERNS[field].exec(normalizeWords(header))?.[0] ?? null;
}

/** Returns whether `label` introduces a figure that is not a table row, such as a total. */
export function isSummaryLabel(label: string): boolean {
  return SUMMARY_PATTERN.test(normalizeWords(label));
}
