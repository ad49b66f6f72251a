import { sql, type Compilable, type CompiledQuery, type Expression, type RawBuilder } from 'kysely';
import { registerPreparedStatement, type Database } from './database';

/** A value, or SQL that yields it: a column or a bound parameter. */
export type Value<T> = T | Expression<T>;

/** Returns the SQL parameter that takes `input[name]` on each execution. */
export type Bind<Input> = <Name extends keyof Input>(name: Name) => RawBuilder<Input[Name]>;

export type PreparedQuery<Input, Output> = (db: Database, input: Input) => Promise<Output[]>;

class Placeholder {
  constructor(readonly name: PropertyKey) {}
}

/**
 * For the hottest reads, where building and planning the SQL would cost more than running it. `buildQuery` runs once,
 * and PostgreSQL keeps the plan, so one plan must suit every input.
 */
export function definePreparedQuery<Input, Output>(
  buildQuery: (db: Database, bind: Bind<Input>) => Compilable<Output>,
): PreparedQuery<Input, Output> {
  let template: CompiledQuery<Output> | undefined;
  return async (db, input) => {
    if (!template) {
      template = buildQuery(db, (name) => sql`${new Placeholder(name)}`).compile();
      registerPreparedStatement(template.sql);
    }
    const parameters = template.parameters.map((value) =>
      value instanceof Placeholder ? input[value.name as keyof Input] : value,
    );
    const { rows } = await db.executeQuery<Output>({ ...template, parameters });
    return rows;
  };
}
