/**
 * Proximity search without PostGIS. A row stores its half-degree grid cell, which an index can seek to,
 * and its unit vector, whose dot product with another is the cosine of the great-circle angle between them.
 */
import type { Coordinates } from '@dental-shifts/domain/distance';
import { convertDistance, earthRadius, getDistance, toDeg, toRad } from 'geolib';
import { sql, type RawBuilder } from 'kysely';
import type { Value } from '../core/prepared-query';

const CELLS_PER_DEGREE = 2;
const CELLS_PER_ROW = 360 * CELLS_PER_DEGREE;
/** geolib's radius, so that the SQL filter agrees with the miles shown. */
const EARTH_RADIUS_MILES = convertDistance(earthRadius, 'mi');

type Axis = 'x' | 'y' | 'z';

interface GridPosition extends Record<Axis, number> {
  cell: number;
}

/** The center's position, and the cosine of the radius. */
export interface Circle extends GridPosition {
  minDotProduct: number;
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

function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** How many degrees a circle reaches east and west of its center within one row of the grid. */
function calculateLongitudeSpan(centerLatitude: number, radiusRadians: number, rowIndex: number): number {
  const center = toRad(centerLatitude);
  const rowStart = toRad(rowIndex / CELLS_PER_DEGREE - 90);
  // On a sphere, a circle spans the most longitude slightly poleward of its center.
  const widest = Math.asin(clampNumber(Math.sin(center) / Math.cos(radiusRadians), -1, 1));
  const latitude = clampNumber(widest, rowStart, rowStart + toRad(1 / CELLS_PER_DEGREE));
  const spanCosine =
    (Math.cos(radiusRadians) - Math.sin(center) * Math.sin(latitude)) / (Math.cos(center) * Math.cos(latitude));
  return toDeg(Math.acos(clampNumber(spanCosine, -1, 1)));
}

/** The cells that the circle touches. */
export function listCellsWithin({ latitude, longitude }: Coordinates, radiusMiles: number): number[] {
  const radiusRadians = radiusMiles / EARTH_RADIUS_MILES;
  const latitudeSpan = toDeg(radiusRadians);

  const cells = new Set<number>();
  for (let row = toRowIndex(latitude - latitudeSpan); row <= toRowIndex(latitude + latitudeSpan); row++) {
    const span = calculateLongitudeSpan(latitude, radiusRadians, row);
    for (let column = toColumnIndex(longitude - span); column <= toColumnIndex(longitude + span); column++)
      cells.add(toCell(row, column));
  }
  return [...cells];
}

export function measureMiles(from: Coordinates, to: Coordinates): number {
  return convertDistance(getDistance([from.longitude, from.latitude], [to.longitude, to.latitude]), 'mi');
}

export function toCircle(center: Coordinates, radiusMiles: number): Circle {
  return { minDotProduct: Math.cos(radiusMiles / EARTH_RADIUS_MILES), ...toGridPosition(center) };
}

function buildDotProduct(columns: PositionColumns, { x, y, z }: Record<Axis, Value<number>>): RawBuilder<number> {
  return sql`(${sql.ref(`${columns}x`)} * ${x} + ${sql.ref(`${columns}y`)} * ${y} + ${sql.ref(`${columns}z`)} * ${z})`;
}

/** SQL: the row's great-circle distance from `center`. */
export function buildMilesFrom(columns: PositionColumns, center: Coordinates): RawBuilder<number> {
  return sql`(acos(least(1, ${buildDotProduct(columns, toGridPosition(center))})) * ${sql.lit(EARTH_RADIUS_MILES)})`;
}

/** SQL: the exact distance test alone, for a query that seeks to the cells itself. */
export function isInsideCircle(
  columns: PositionColumns,
  circle: Record<Axis | 'minDotProduct', Value<number>>,
): RawBuilder<boolean> {
  return sql`${buildDotProduct(columns, circle)} >= ${circle.minDotProduct}`;
}

/** SQL: the row is within `radiusMiles` of `center`, in a form that can use an index on the cell and z. */
export function isWithinMiles(columns: PositionColumns, center: Coordinates, radiusMiles: number): RawBuilder<boolean> {
  const circle = toCircle(center, radiusMiles);
  // No coordinate of two unit vectors differs by more than the angle between them.
  const radiusRadians = radiusMiles / EARTH_RADIUS_MILES;
  return sql`(
    ${sql.ref(`${columns}cell`)} = ANY(${listCellsWithin(center, radiusMiles)})
    AND ${sql.ref(`${columns}z`)} BETWEEN ${circle.z - radiusRadians} AND ${circle.z + radiusRadians}
    AND ${isInsideCircle(columns, circle)}
  )`;
}
