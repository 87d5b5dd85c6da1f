/** Named statements, which PostgreSQL parses and plans once per connection. Kysely has none. */
import { CompiledQuery, type Kysely } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

const statementNames = new Map<string, string>();

/** The pool's client. It sends a text that `prepareStatement` has registered under its name. */
export class PreparingClient extends pg.Client {
  override query(statement: unknown, ...rest: unknown[]): never {
    const name = statementNames.get(statement as string);
    return Reflect.apply(super.query, this, [
      name ? { name, text: statement } : statement,
      ...rest,
    ]) as never;
  }
}

/**
 * Returns a function that runs `text` and leaves its column names as they are. An array parameter
 * belongs in a subselect, which hides its length so that the planner keeps one generic plan.
 */
export function prepareStatement<Row>(
  name: string,
  text: string,
): (executor: Kysely<Tables>, values: unknown[]) => Promise<Row[]> {
  statementNames.set(text, name);
  return async (executor, values) =>
    (await executor.withoutPlugins().executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
}
