export type LocationResult =
  | { status: 'located'; lat: number; lng: number; accuracyM: number | null }
  /** The permission is denied, or location services are off. */
  | { status: 'denied' }
  /** No position arrived before the timeout. */
  | { status: 'unavailable' };

export interface LocationProvider {
  /** Requests the permission if necessary. Never rejects. */
  getPosition: () => Promise<LocationResult>;
}
