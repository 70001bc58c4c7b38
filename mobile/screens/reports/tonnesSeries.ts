import { formatNumber } from '@bargemark/domain';

/** One cargo is weighed twice, so the two weighings are shown apart. */
export const TONNES_SERIES = [
  { label: 'Loaded', field: 'loadingTonnes', color: 'primary' },
  { label: 'Discharged', field: 'dischargeTonnes', color: 'primaryLight' },
] as const;

export function formatWholeTonnes(tonnes: number): string {
  return `${formatNumber(tonnes, 0)} t`;
}
