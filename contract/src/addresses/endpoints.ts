import { z } from 'zod';

import { defineEndpoints } from '../core/endpoint';
import { point, text } from '../core/fields';

const placeSchema = point.extend({
  name: z.string(),
  region: z.string().describe('The state, after the city for a neighbourhood'),
  approximate: z.boolean(),
});
export type Place = z.infer<typeof placeSchema>;

export const addressEndpoints = defineEndpoints({
  placeSearch: {
    method: 'GET',
    path: '/addresses',
    access: 'user',
    summary: 'Suggest Nigerian towns and neighbourhoods',
    query: z.object({ search: text(200) }),
    response: z.object({ places: z.array(placeSchema) }),
  },
  placeNearest: {
    method: 'GET',
    path: '/addresses/nearest',
    access: 'user',
    summary: 'Name the known place nearest to a position',
    query: z.object({
      lat: z.coerce.number<number>().pipe(point.shape.lat),
      lng: z.coerce.number<number>().pipe(point.shape.lng),
    }),
    response: placeSchema,
  },
});
