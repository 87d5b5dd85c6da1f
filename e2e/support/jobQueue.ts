import { sql } from 'kysely';

/** Test servers run no worker. A queue with only future jobs keeps the system status healthy. */
export async function postponeJobs({ database }) {
  await sql`select 1 from graphile_worker.add_job('sendQueuedSms')`.execute(database);
  await sql`
    select 1 from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs), run_at => now() + interval '1 day'
    )`.execute(database);
}
