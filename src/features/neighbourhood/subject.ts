import { z } from 'zod';

const coordinate = (limit: number): z.ZodType<number> =>
  z.string().trim().min(1).transform(Number).pipe(z.number().min(-limit).max(limit));

const subjectSchema = z.union([
  z.object({ homeId: z.string().min(1) }),
  z.object({ listingId: z.string().min(1) }),
  z.object({ zoneId: z.string().min(1) }),
  z.object({ lat: coordinate(90), lng: coordinate(180), label: z.string().optional() }),
]);

export type NeighbourhoodSubject = z.infer<typeof subjectSchema>;

/** Returns undefined if the route's `params` name no valid subject. */
export function parseSubject(params: object): NeighbourhoodSubject | undefined {
  return subjectSchema.safeParse(params).data;
}
