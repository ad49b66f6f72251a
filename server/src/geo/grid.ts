/**
 * Proximity search without PostGIS. A row stores its half-degree grid cell, which an index can seek to,
 * and its unit vector, whose dot product with another is the cosine of the great-circle angle between them.
 */
import type { Coordinates } from '@dental-shifts/domain/distance';
import { convertDistance, earthRadius, getDistance, toDeg, toRad } from 'geolib';
import { sql, type RawBuilder } from 'kysely';

const CELLS_PER_DEGREE = 2;
const CELLS_PER_ROW = 360 * CELLS_PER_DEGREE;
/** geolib's radius, so that the SQL filter agrees with the miles shown. */
const EARTH_RADIUS_MILES = convertDistance(earthRadius, 'mi');

interface GridPosition {
  cell: number;
  x: number;
  y: number;
  z: number;
}

/** The prefix of a table's `cell`, `x`, `y` and `z` columns. */
type PositionColumns = 'shifts.' | 'provider_profiles.origin_' | 'provider_profiles.zip_';

function toRowIndex(latitude: number): number {
  return Math.floor((latitude + 90) * CELLS_PER_DEGREE);
}

function toColumnIndex(longitude: number): number {
  return Math.floor((longitude + 180) * CELLS_PER_DEGREE);
}

/** Columns wrap around at the antimeridian. */
function toCell(rowIndex: number, columnIndex: number): number {
  return rowIndex * CELLS_PER_ROW + ((columnIndex + CELLS_PER_ROW) % CELLS_PER_ROW);
}

export function toGridPosition({ latitude, longitude }: Coordinates): GridPosition {
  const [latitudeRadians, longitudeRadians] = [toRad(latitude), toRad(longitude)];
  return {
    cell: toCell(toRowIndex(latitude), toColumnIndex(longitude)),
    x: Math.cos(latitudeRadians) * Math.cos(longitudeRadians),
    y: Math.cos(latitudeRadians) * Math.sin(longitudeRadians),
    z: Math.sin(latitudeRadians),
  };
}

/** The cells of the circle's bounding box. */
export function listCellsWithin({ latitude, longitude }: Coordinates, radiusMiles: number): number[] {
  const radiusRadians = radiusMiles / EARTH_RADIUS_MILES;
  const latitudeSpan = toDeg(radiusRadians);
  const longitudeSine = Math.sin(radiusRadians) / Math.cos(toRad(latitude));
  const longitudeSpan = longitudeSine < 1 ? toDeg(Math.asin(longitudeSine)) : 180;

  const cells = new Set<number>();
  for (let row = toRowIndex(latitude - latitudeSpan); row <= toRowIndex(latitude + latitudeSpan); row++) {
    for (
      let column = toColumnIndex(longitude - longitudeSpan);
      column <= toColumnIndex(longitude + longitudeSpan);
      column++
    ) {
      cells.add(toCell(row, column));
    }
  }
  return [...cells];
}

export function measureMiles(from: Coordinates, to: Coordinates): number {
  return convertDistance(getDistance([from.longitude, from.latitude], [to.longitude, to.latitude]), 'mi');
}

function buildDotProduct(columns: PositionColumns, center: Coordinates): RawBuilder<number> {
  const { x, y, z } = toGridPosition(center);
  return sql`(${sql.ref(`${columns}x`)} * ${x} + ${sql.ref(`${columns}y`)} * ${y} + ${sql.ref(`${columns}z`)} * ${z})`;
}

/** SQL: the row's great-circle distance from `center`. */
export function buildMilesFrom(columns: PositionColumns, center: Coordinates): RawBuilder<number> {
  return sql`(acos(least(1, ${buildDotProduct(columns, center)})) * ${sql.lit(EARTH_RADIUS_MILES)})`;
}

/** SQL: the exact distance test alone, for a query that seeks to the cells itself. */
export function isInsideCircle(
  columns: PositionColumns,
  center: Coordinates,
  radiusMiles: number,
): RawBuilder<boolean> {
  return sql`${buildDotProduct(columns, center)} >= ${Math.cos(radiusMiles / EARTH_RADIUS_MILES)}`;
}

/** SQL: the row is within `radiusMiles` of `center`, in a form that can use an index on the cell. */
export function isWithinMiles(columns: PositionColumns, center: Coordinates, radiusMiles: number): RawBuilder<boolean> {
  return sql`(${sql.ref(`${columns}cell`)} = ANY(${listCellsWithin(center, radiusMiles)}) AND ${isInsideCircle(columns, center, radiusMiles)})`;
}
