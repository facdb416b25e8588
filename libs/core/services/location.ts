export type PositionResult =
  | { status: 'granted'; lat: number; lon: number }
  | { status: 'denied' }
  | { status: 'failed' };

export interface LocationService {
  /** Requests the permission if necessary, then one coarse position. Never rejects. */
  getCurrentPosition(): Promise<PositionResult>;
}
