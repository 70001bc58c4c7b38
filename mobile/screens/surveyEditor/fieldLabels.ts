import { DRAFT_LABELS } from '../../constants/labels';
import type { TypedField } from '../../services/editor/surveyForm';

export const FIELD_LABELS: Record<TypedField, string> = {
  ...DRAFT_LABELS,
  waterDensity: 'Water density',
  cargoName: 'Cargo name',
  declaredTonnes: 'Declared tonnes',
  remarks: 'Remarks',
  lengthM: 'Length',
  breadthM: 'Breadth',
  depthM: 'Depth',
};
