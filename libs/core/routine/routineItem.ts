import { z } from 'zod';

export const routineItemSchema = z.object({
  id: z.string(),
  title: z.string(),
  trackId: z.string().nullable(),
});

export type RoutineItem = z.infer<typeof routineItemSchema>;
