import { CamelCasePlugin, type PluginTransformResultArgs, type QueryResult, type UnknownRow } from 'kysely';
import type pg from 'pg';

/**
 * Maps between camelCase in code and snake_case in SQL. With Kysely's plugin alone, pg would build an object for each
 * row and the plugin would copy it key by key, which takes twice as long as building it once from an array.
 */
export class RowMapper extends CamelCasePlugin {
  toObjects({ fields, rows }: pg.QueryArrayResult<unknown[]>): UnknownRow[] {
    const keys = fields.map(({ name }) => this.camelCase(name));
    const emptyRow: UnknownRow = Object.fromEntries(keys.map((key) => [key, null]));
    return rows.map((values) => {
      const row = { ...emptyRow };
      keys.forEach((key, index) => (row[key] = values[index]));
      return row;
    });
  }

  /** The rows have already been through `toObjects`. */
  override transformResult({ result }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    return Promise.resolve(result);
  }
}
