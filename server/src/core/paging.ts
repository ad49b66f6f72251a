import { createFieldError } from '@dental-shifts/domain/errors';
import { PAGE_SIZE, type Page } from '@dental-shifts/domain/paging';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

const MAX_CURSOR_TIME_MS = Date.UTC(2200, 0);

const cursorSchema = z.tuple([z.coerce.number().int().min(0).max(MAX_CURSOR_TIME_MS), z.guid()]);

export interface PageOrder {
  /** A timestamp column, then an id column that breaks ties. */
  columns: [instantColumn: string, idColumn: string];
  direction: 'asc' | 'desc';
  cursor: string | undefined;
}

interface CursorColumns {
  cursorInstant: Date;
  cursorId: string;
}

/** A cursor is the last row's sort key, as an integer, and its id. */
export function decodeCursor(cursor: string): [sortKey: number, id: string] {
  const parts = cursorSchema.safeParse(cursor.split('_'));
  if (!parts.success) throw createFieldError('cursor', 'The page cursor is not valid.');
  return parts.data;
}

/** Orders and limits `query` by keyset. It selects one row more than a page, from which `toPage` detects the end. */
export function paginateQuery<Schema, Table extends keyof Schema, Output>(
  query: SelectQueryBuilder<Schema, Table, Output>,
  { columns, direction, cursor }: PageOrder,
): SelectQueryBuilder<Schema, Table, Output> {
  const [instantColumn, idColumn] = [sql.ref(columns[0]), sql.ref(columns[1])];
  const firstPage = query
    .orderBy(instantColumn, direction)
    .orderBy(idColumn, direction)
    .limit(sql.lit(PAGE_SIZE + 1));
  if (cursor === undefined) return firstPage;

  const [timeMs, id] = decodeCursor(cursor);
  return firstPage.where(
    sql`(${instantColumn}, ${idColumn})`,
    direction === 'asc' ? '>' : '<',
    sql`(${new Date(timeMs)}, ${id})`,
  );
}

/** `getKey` returns a row's values of the two columns that `paginateQuery` ordered by. */
export function toPage<SourceRow, Item>(
  rows: SourceRow[],
  getKey: (row: SourceRow) => [Date | number, string],
  toItem: (row: SourceRow) => Item,
): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE).map(toItem);
  const lastRow = rows[PAGE_SIZE - 1];
  if (rows.length <= PAGE_SIZE || !lastRow) return { items, nextCursor: null };

  const [sortKey, id] = getKey(lastRow);
  return { items, nextCursor: `${Number(sortKey)}_${id}` };
}

/** Runs `query` for one page. The next cursor is read from the ordered columns, so the two cannot disagree. */
export async function loadPage<Schema, Table extends keyof Schema, Output, Item>(
  query: SelectQueryBuilder<Schema, Table, Output>,
  order: PageOrder,
  toItem: (row: Output) => Item,
): Promise<Page<Item>> {
  const [instantColumn, idColumn] = order.columns;
  const rows = await paginateQuery(query, order)
    .select([sql.ref(instantColumn).as('cursorInstant'), sql.ref(idColumn).as('cursorId')])
    .execute();
  return toPage(rows as (Output & CursorColumns)[], (row) => [row.cursorInstant, row.cursorId], toItem);
}
