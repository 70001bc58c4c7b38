import { createObjectSchema, createRangeSchema, parseInput } from '@bargemark/domain';
import { Router } from 'express';

import type { Dependencies } from '../dependencies';

const positionSchema = createObjectSchema({
  lat: createRangeSchema(-90, 90).required(),
  lng: createRangeSchema(-180, 180).required(),
});

function parseQueryNumber(value: unknown): unknown {
  return typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
}

export function createGeocodeRoutes({ geocoder }: Pick<Dependencies, 'geocoder'>): Router {
  return Router().get('/geocode', (request, response) => {
    const { lat, lng } = parseInput(positionSchema, {
      lat: parseQueryNumber(request.query.lat),
      lng: parseQueryNumber(request.query.lng),
    });
    response.json({ placeName: geocoder.findPlaceName(lat, lng) });
  });
}
