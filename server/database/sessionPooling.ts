import type pg from 'pg';

/** Irregular, so that a pooler that rotates its backends cannot match it. */
const CLIENT_QUERY_ORDER = [0, 0, 1, 1, 0, 1, 0, 0, 1] as const;

/** Throws unless each of two connections of `pool` keeps one backend to itself between transactions. */
export async function assertSessionPooling(pool: pg.Pool): Promise<void> {
  const clients: pg.PoolClient[] = [];
  const backendPids: unknown[] = [];
  try {
    for (const index of CLIENT_QUERY_ORDER) {
      const client = (clients[index] ??= await pool.connect());
      const { rows } = await client.query<{ pid: number }>('select pg_backend_pid() as pid');
      backendPids[index] ??= rows[0]?.pid;
      if (backendPids[index] !== rows[0]?.pid || backendPids[0] === backendPids[1]) {
        throw new Error(
          'DATABASE_URL points at a connection pooler in transaction or statement mode, which breaks prepared statements, session locks and LISTEN. Connect directly to PostgreSQL, or set pool_mode = session for this database.',
        );
      }
    }
  } finally {
    for (const client of clients) client.release();
  }
}
