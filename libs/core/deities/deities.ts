import deityRecords from '../../../content/deities.json';
import type { Artwork } from '../../components/Art/ArtworkBackground';
import type { GradientName } from '../../styles/artwork';

export type DeityId = Exclude<GradientName, 'night' | 'amber'>;
export type Deity = (typeof deityRecords)[number] & { id: DeityId };

export const DEITIES = deityRecords as Deity[];

export function getDeityArtwork(deityId: DeityId): Artwork {
  return { gradient: deityId, motif: `emblem-${deityId}` };
}
