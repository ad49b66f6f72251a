import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Value } from '../core/prepared-query';

/** SQL on `shifts`, about the shifts that one item of a list represents. */
export interface ShiftGroup {
  /** The shift is the earliest of its group, and so the one to list. */
  isFirst: RawBuilder<boolean>;
  laterDateCount: RawBuilder<number>;
  shiftIds: RawBuilder<string[]>;
}

export const SINGLE_SHIFT_GROUP: ShiftGroup = {
  isFirst: sql`true`,
  laterDateCount: sql`0`,
  shiftIds: sql`ARRAY[shifts.id]`,
};

/** Groups the open shifts of a series that match `filter`, a condition on the table alias `sibling`. */
export function buildSeriesGroup(now: Value<Date>, filter: Expression<boolean> = sql`true`): ShiftGroup {
  const siblings = sql`shifts AS sibling
    WHERE sibling.series_id = shifts.series_id AND sibling.status = 'open' AND sibling.ends_at > ${now} AND ${filter}`;
  const earlierSiblings = sql`${siblings} AND (sibling.starts_at, sibling.id) < (shifts.starts_at, shifts.id)`;
  const laterSiblings = sql`${siblings} AND (sibling.starts_at, sibling.id) > (shifts.starts_at, shifts.id)`;
  return {
    isFirst: sql`(shifts.series_id IS NULL OR NOT EXISTS (SELECT FROM ${earlierSiblings}))`,
    laterDateCount: sql`CASE WHEN shifts.series_id IS NULL THEN 0 ELSE (SELECT count(*) FROM ${laterSiblings}) END`,
    shiftIds: sql`(shifts.id || ARRAY(SELECT sibling.id FROM ${laterSiblings}))`,
  };
}
