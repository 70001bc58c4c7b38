import {
  roundDecimal,
  toDecimal,
  type BargeFields,
  type DisplacementTable,
} from '@bargemark/domain';

import { TEST_LOGINS, type TestLogin } from './testLogins';

const MIN_TABLE_DRAFT_CM = 20;

interface Position {
  lat: number;
  lng: number;
}

/** A client's regular cargo and route, and the barges that serve it. */
export interface Trade {
  clientName: string;
  approver: TestLogin;
  cargoNames: [string, string];
  loadingPort: Position;
  dischargePort: Position;
  barges: BargeFields[];
}

export const TRADES: Trade[] = [
  {
    clientName: 'Ruhrtal Stahl',
    approver: TEST_LOGINS.client,
    cargoNames: ['Iron ore pellets', 'Coking coal'],
    loadingPort: { lat: 51.9215, lng: 4.4815 },
    dischargePort: { lat: 51.4432, lng: 6.7516 },
    barges: [
      { name: 'RB 204', length: 76.5, breadth: 11.4, depth: 4 },
      { name: 'RB 211', length: 76.5, breadth: 11.4, depth: 4.2 },
    ],
  },
  {
    clientName: 'Delta Grain Trading',
    approver: TEST_LOGINS.secondClient,
    cargoNames: ['Milling wheat', 'Rapeseed'],
    loadingPort: { lat: 49.4994, lng: 8.4611 },
    dischargePort: { lat: 51.8118, lng: 4.6607 },
    barges: [
      { name: 'Anna Maria', length: 85, breadth: 9.5, depth: 3.2 },
      { name: 'Stella Maris', length: 110, breadth: 11.45, depth: 3.7 },
    ],
  },
  {
    clientName: 'Maas Aggregates',
    approver: TEST_LOGINS.thirdClient,
    cargoNames: ['Gravel 4/16', 'Concrete sand'],
    loadingPort: { lat: 51.1991, lng: 5.9813 },
    dischargePort: { lat: 51.2359, lng: 4.4068 },
    barges: [
      { name: 'Mosa 7', length: 70, breadth: 9.5, depth: 3.2 },
      { name: 'Mosa 12', length: 80, breadth: 8.2, depth: 3 },
    ],
  },
];

export function roundNumber(value: number, decimalCount: number): number {
  return roundDecimal(toDecimal(value), decimalCount);
}

/** Returns a centimetre table for a box hull whose raked ends add waterplane as it sinks. */
export function buildCentimetreTable({ length, breadth, depth }: BargeFields): DisplacementTable {
  const rowCount = Math.round(depth * 100) - MIN_TABLE_DRAFT_CM + 1;
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const draftM = (MIN_TABLE_DRAFT_CM + index) / 100;
    const blockCoefficient = 0.86 + (0.08 * draftM) / depth;
    return { draftM, tonnes: roundNumber(length * breadth * draftM * blockCoefficient, 2) };
  });
  return { rows, tableDensity: 1 };
}
