import assert from 'node:assert';
import { sql, type Compilable, type CompiledQuery, type Expression, type RawBuilder } from 'kysely';
import { registerPreparedStatement, type Database } from './database';

/** A value, or SQL that yields it: a column or a bound parameter. */
export type Value<T> = T | Expression<T>;

/** Returns the SQL parameter that takes `input[name]` on each execution. */
export type Bind<Input> = <Name extends keyof Input>(name: Name) => RawBuilder<Input[Name]>;

export type PreparedQuery<Input, Output> = (db: Database, input: Input) => Promise<Output[]>;

/**
 * For the hottest reads, where building and planning the SQL would cost more than running it. `buildQuery` runs once,
 * and PostgreSQL keeps the plan, so one plan must suit every input.
 */
export function definePreparedQuery<Input, Output>(
  buildQuery: (db: Database, bind: Bind<Input>) => Compilable<Output>,
): PreparedQuery<Input, Output> {
  const parameterNames: (keyof Input)[] = [];
  const bind: Bind<Input> = (name) => {
    if (!parameterNames.includes(name)) parameterNames.push(name);
    return sql.raw(`$${parameterNames.indexOf(name) + 1}`);
  };

  let statement: CompiledQuery<Output> | undefined;
  return async (db, input) => {
    if (!statement) {
      statement = buildQuery(db, bind).compile();
      registerPreparedStatement(statement.sql);
    }
    assert(statement.parameters.length === 0, 'buildQuery must pass every value through bind or sql.lit');
    const parameters = parameterNames.map((name) => input[name]);
    const { rows } = await db.executeQuery<Output>({ ...statement, parameters });
    return rows;
  };
}
