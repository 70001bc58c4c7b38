/** The six draft marks in reading order. */
export const DRAFT_FIELDS = ['fwdP', 'fwdS', 'midP', 'midS', 'aftP', 'aftS'] as const;
export type DraftField = (typeof DRAFT_FIELDS)[number];

export const STATIONS = ['forward', 'midship', 'aft'] as const;
export type Station = (typeof STATIONS)[number];

export const STATION_FIELDS: Record<Station, { port: DraftField; starboard: DraftField }> = {
  forward: { port: 'fwdP', starboard: 'fwdS' },
  midship: { port: 'midP', starboard: 'midS' },
  aft: { port: 'aftP', starboard: 'aftS' },
};

/** All six drafts, in metres. */
export type Drafts = Record<DraftField, number>;

/** Drafts in metres, null where the mark has not been read. */
export type PartialDrafts = Record<DraftField, number | null>;

export interface TankSounding {
  id: string;
  tankName: string;
  soundingM: number | null;
  volumeM3: number | null;
  liquidDensity: number | null;
  tonnes: number | null;
}

/** The measurements of one survey that affect the cargo figure. */
export interface Readings extends Drafts {
  waterDensity: number | null;
  tanks: TankSounding[];
}

export interface Dimensions {
  lengthM: number | null;
  breadthM: number | null;
  depthM: number | null;
}
