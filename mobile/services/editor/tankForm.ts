import type { TankSounding } from '@bargemark/domain';

import {
  formatNumberFields,
  parseFields,
  parseFreeTextField,
  parseNumberField,
  type FieldErrors,
} from './formFields';

const NUMBER_FIELDS = ['soundingM', 'tonnes', 'volumeM3', 'liquidDensity'] as const;

// The form keeps the text of the other measure, so that switching back restores it.
const UNUSED_TEXTS = {
  weight: { volumeM3: '', liquidDensity: '' },
  volume: { tonnes: '' },
};

export type TankNumberField = (typeof NUMBER_FIELDS)[number];
type TankField = TankNumberField | 'tankName';

export interface TankValues extends Record<TankField, string> {
  id: string;
  measure: keyof typeof UNUSED_TEXTS;
}

interface ParsedTank {
  tank: TankSounding;
  errors: FieldErrors<TankField>;
  hasErrors: boolean;
}

// A keystroke replaces the values of one tank, so the other tanks are not validated again.
const parsedTanks = new WeakMap<TankValues, ParsedTank>();

export function parseTankValues(values: TankValues): ParsedTank {
  const memoizedTank = parsedTanks.get(values);
  if (memoizedTank) return memoizedTank;

  const texts = { ...values, ...UNUSED_TEXTS[values.measure] };
  const numbers = parseFields(NUMBER_FIELDS, texts, parseNumberField);
  const name = parseFields(['tankName'], texts, parseFreeTextField);
  const errors = { ...name.errors, ...numbers.errors };
  const parsedTank = {
    tank: { id: values.id, tankName: name.values.tankName ?? '', ...numbers.values },
    errors,
    hasErrors: Object.keys(errors).length > 0,
  };
  parsedTanks.set(values, parsedTank);
  return parsedTank;
}

export function formatTankValues(tank: TankSounding, typedValues?: TankValues): TankValues {
  const hasVolume = tank.volumeM3 !== null || (tank.tonnes === null && tank.liquidDensity !== null);
  return {
    id: tank.id,
    tankName: tank.tankName,
    measure: hasVolume ? 'volume' : 'weight',
    ...formatNumberFields(NUMBER_FIELDS, tank, typedValues),
  };
}

export function createEmptyTank(id: string, tankName = ''): TankSounding {
  return { id, tankName, soundingM: null, tonnes: null, volumeM3: null, liquidDensity: null };
}

export function hasTankReadings(values: TankValues): boolean {
  return NUMBER_FIELDS.some((field) => values[field].trim() !== '');
}

/** Returns the name of the tank at `index`, or `Tank 3` while it has none. */
export function getTankLabel({ tankName }: TankValues, index: number): string {
  return tankName.trim() || `Tank ${index + 1}`;
}
