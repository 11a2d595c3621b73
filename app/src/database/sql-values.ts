import { type RawBuilder, sql } from 'kysely';

export type SqlBoolean = 0 | 1;

export function toSqlBoolean(value: boolean): SqlBoolean {
  return value ? 1 : 0;
}

/** Returns a subquery for `IN` that binds any number of `values` as one parameter. */
export function toSqlList<Value extends string | number>(values: readonly Value[]): RawBuilder<Value> {
  return sql<Value>`(select value from json_each(${JSON.stringify(values)}))`;
}
