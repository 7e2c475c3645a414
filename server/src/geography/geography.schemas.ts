import { z } from 'zod';

const polylineSchema = z.string().describe('Encoded polyline, precision 5');

export const shorelineSchema = z
  .object({
    polygons: z.array(z.array(polylineSchema)).describe('Land. Each polygon is an outline, then its holes.'),
  })
  .meta({ id: 'Shoreline' });
export type Shoreline = z.infer<typeof shorelineSchema>;

const laneLineSchema = z
  .object({ id: z.string(), name: z.string(), polyline: polylineSchema })
  .meta({ id: 'LaneLine' });

export const laneLinesSchema = z.object({ lanes: z.array(laneLineSchema) });
export type LaneLines = z.infer<typeof laneLinesSchema>;
