import type pg from 'pg';

const WRITE_EVENTS = 'INSERT OR UPDATE';

const EVENTS_BY_TABLE = {
  request_log: WRITE_EVENTS,
  users: 'UPDATE',
  licenses: WRITE_EVENTS,
  branches: WRITE_EVENTS,
  shifts: WRITE_EVENTS,
  applications: WRITE_EVENTS,
  pings: WRITE_EVENTS,
  messages: 'INSERT',
  bookings: 'INSERT OR UPDATE OF status',
  disputes: WRITE_EVENTS,
  reliability_changes: WRITE_EVENTS,
  ratings: WRITE_EVENTS,
  rewards: WRITE_EVENTS,
  // Each further date of a series increments `shift_count` instead of adding a bell item.
  notifications: 'INSERT OR UPDATE OF shift_count',
};

export type JournaledTable = keyof typeof EVENTS_BY_TABLE;

/**
 * Has PostgreSQL record each committed row version with its transaction, so that the checker can count a write
 * that was later overwritten or erased. The journal is append-only and has no foreign key, so it adds no lock wait.
 */
export async function installJournal(pool: pg.Pool) {
  await pool.query(`
    CREATE TABLE journal (
      sequence_number bigint GENERATED ALWAYS AS IDENTITY,
      transaction_id xid8 NOT NULL DEFAULT pg_current_xact_id(),
      table_name text NOT NULL,
      fields jsonb NOT NULL
    );
    CREATE INDEX ON journal (transaction_id);
    CREATE INDEX ON journal ((fields->>'request_key')) WHERE table_name = 'request_log';
    CREATE INDEX ON journal ((fields->>'id')) WHERE table_name = 'users';

    CREATE FUNCTION append_to_journal() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO journal (table_name, fields) VALUES (TG_TABLE_NAME, to_jsonb(NEW));
      RETURN NULL;
    END $$`);
  for (const [table, events] of Object.entries(EVENTS_BY_TABLE))
    await pool.query(
      `CREATE TRIGGER journal AFTER ${events} ON ${table} FOR EACH ROW EXECUTE FUNCTION append_to_journal()`,
    );
}
