import type { Coordinates } from '@dental-shifts/domain/distance';
import type { FastifyInstance } from 'fastify';

export interface GeocoderStandIn {
  /** Any other street has no match, so the server uses its ZIP's center. */
  coordinatesByStreet: Map<string, Coordinates>;
  /** While true, the response is an HTML page, as the Census geocoder's sometimes is. */
  isDown: boolean;
}

export function addGeocoderStandIn(http: FastifyInstance): GeocoderStandIn {
  const standIn: GeocoderStandIn = { coordinatesByStreet: new Map(), isDown: false };

  http.get<{ Querystring: { address: string } }>('/geocoder/locations/onelineaddress', ({ query }, reply) => {
    if (standIn.isDown) return reply.type('text/html').send('<h1>Down for maintenance</h1>');
    if (query.address.length > 100) return reply.code(400).send({ errors: ['Address cannot exceed 100 characters'] });

    const match = standIn.coordinatesByStreet.get(query.address.replace(/,.*/, ''));
    return reply.send({
      result: { addressMatches: match ? [{ coordinates: { x: match.longitude, y: match.latitude } }] : [] },
    });
  });
  return standIn;
}
