import { z } from 'zod';

const MIN_LISTENED_SEC = 60;

export const dayLogSchema = z.object({
  date: z.iso.date(),
  /** The ID of a deleted item stays, so that deleting an item changes no day. */
  completedItemIds: z.array(z.string()),
  listenedSecByTrackId: z.record(z.string(), z.number().min(0)),
});

export type DayLog = z.infer<typeof dayLogSchema>;

export function hasListenedEnough({ listenedSecByTrackId }: DayLog): boolean {
  return Object.values(listenedSecByTrackId).some(
    seconds => seconds >= MIN_LISTENED_SEC,
  );
}

export function isDayCounted(dayLog: DayLog): boolean {
  return dayLog.completedItemIds.length > 0 || hasListenedEnough(dayLog);
}
