import { z } from 'zod';

/** The number of beads in one round. */
export const JAPA_TARGETS = [11, 21, 108] as const;
export type JapaTarget = (typeof JAPA_TARGETS)[number];

export const japaProgressSchema = z.object({
  date: z.iso.date(),
  /** Rounds completed on `date`. */
  roundCount: z.int().min(0),
  /** Beads counted in the unfinished round. */
  beadCount: z.int().min(0),
  /** The routine item that was completed by the end of round number `roundCount`. */
  completedItem: z
    .object({ itemId: z.string(), roundCount: z.int() })
    .optional(),
});

export type JapaProgress = z.infer<typeof japaProgressSchema>;

/** Rounds start from 0 on each date. An unfinished round continues. */
export function getProgressOnDate(
  progress: JapaProgress | undefined,
  date: string,
): JapaProgress {
  return progress?.date === date
    ? progress
    : { date, roundCount: 0, beadCount: progress?.beadCount ?? 0 };
}

/** A negative `addedCount` removes beads, down to 0. Reopening the round of `completedItem` removes that field. */
export function addBeads(
  { date, roundCount, beadCount, completedItem }: JapaProgress,
  target: JapaTarget,
  addedCount: number,
): JapaProgress {
  const totalCount = Math.max(0, roundCount * target + beadCount + addedCount);
  return {
    date,
    roundCount: Math.floor(totalCount / target),
    beadCount: totalCount % target,
    completedItem:
      completedItem && totalCount >= completedItem.roundCount * target
        ? completedItem
        : undefined,
  };
}

/** Whether the last counted bead ended a round. */
export function isRoundComplete({
  roundCount,
  beadCount,
}: JapaProgress): boolean {
  return roundCount > 0 && beadCount === 0;
}
