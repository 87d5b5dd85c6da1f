import { MINUTE_MS, SECOND_MS } from '../../contracts/calendar';
import type { Database } from '../../server/database/database';
import { findUserByPhone } from '../../server/features/registry/users/repository';
import { requireSuccess, type ApiClient } from '../apiClient';
import { TEST_LOGINS, type SimulatorCommand } from '../demoFleet';
import { advanceRickshaw, buildReport, type Rickshaw } from './rickshaw';

const REPORT_INTERVAL_MS = 5 * SECOND_MS;
const RECHARGE_BELOW_PCT = 8;
/** The error of a tracker that confuses India's time with UTC. */
const CLOCK_SKEW_MS = 330 * MINUTE_MS;
export const LIVE_DEVICE_IDS = ['demo-1', 'demo-2', 'demo-3', 'demo-4', 'demo-5'];

const COMMAND_CHANGES: Record<SimulatorCommand, Partial<Rickshaw>> = {
  drive: { mode: 'driving', targetTempC: undefined, tempC: 34, hasLostGps: false },
  charge: { mode: 'charging' },
  lowCharge: { mode: 'driving', socPct: 15 },
  warm: { tempC: 48, targetTempC: 48 },
  critical: { tempC: 57, targetTempC: 57 },
  spike: { tempC: 38, targetTempC: 51 },
  staleFix: { hasLostGps: true },
  noFix: { hasLostGps: true },
  unlink: {},
  clockBehind: { clockOffsetMs: -CLOCK_SKEW_MS },
  clockCorrect: { clockOffsetMs: 0 },
  clockAhead: { clockOffsetMs: CLOCK_SKEW_MS },
  allSensors: { isGpsOnly: false },
  gpsOnly: { isGpsOnly: true },
};

export interface Simulator {
  runCommand(command: SimulatorCommand): Promise<void>;
  stopSimulator(): void;
}

async function resumeRickshaws(database: Database): Promise<(Rickshaw & { vehicleId: string })[]> {
  const snapshots = await database
    .selectFrom('vehicles')
    .innerJoin('telemetrySnapshots', 'vehicleId', 'id')
    .selectAll()
    .where('trackerDeviceId', 'in', LIVE_DEVICE_IDS)
    .orderBy('trackerDeviceId')
    .execute();
  return snapshots.map((snapshot) => ({
    vehicleId: snapshot.id,
    deviceId: snapshot.trackerDeviceId,
    routeIndex: LIVE_DEVICE_IDS.indexOf(snapshot.trackerDeviceId),
    mode: 'driving',
    socPct: snapshot.socPct ?? 100,
    sohPct: snapshot.sohPct ?? 100,
    tempC: 34,
    runHours: snapshot.runHours ?? 0,
    odometerKm: snapshot.odometerKm ?? 0,
  }));
}

/** Drives the demo vehicles on from their stored state, reporting through the real ingestion route. */
export async function startSimulator(database: Database, tracker: ApiClient): Promise<Simulator> {
  const rickshaws = await resumeRickshaws(database);
  const sendReports = (): Promise<unknown> =>
    requireSuccess(
      tracker.post(
        '/ingest/reports',
        rickshaws.map((rickshaw) => buildReport(rickshaw, Date.now())),
      ),
    );
  await sendReports();

  const timer = setInterval(() => {
    for (const rickshaw of rickshaws) {
      advanceRickshaw(rickshaw, REPORT_INTERVAL_MS);
      if (rickshaw.socPct < RECHARGE_BELOW_PCT) rickshaw.mode = 'charging';
      if (rickshaw.socPct === 100) rickshaw.mode = 'driving';
    }
    sendReports().catch((error: Error) =>
      console.error(`Simulator report failed: ${error.message}`),
    );
  }, REPORT_INTERVAL_MS);

  return {
    stopSimulator: () => clearInterval(timer),
    async runCommand(command) {
      const [rickshaw] = rickshaws;
      if (!rickshaw) throw new Error('No demo vehicle exists. Run: npm run dev -- --reset');
      if (command === 'critical' || command === 'spike') {
        // Forgets the open episode and its readings, so that each press sends its SMS.
        const { vehicleId } = rickshaw;
        await database
          .deleteFrom('historyBuckets')
          .where('vehicleId', '=', vehicleId)
          .where('startMs', '>', Date.now() - 25 * MINUTE_MS)
          .execute();
        await database.deleteFrom('alerts').where('vehicleId', '=', vehicleId).execute();
      }
      Object.assign(rickshaw, COMMAND_CHANGES[command]);
      await sendReports();
      // Ingestion never moves a fix back in time, so these two write to the snapshot directly.
      const snapshotUpdate = database
        .updateTable('telemetrySnapshots')
        .where('vehicleId', '=', rickshaw.vehicleId);
      if (command === 'staleFix')
        await snapshotUpdate
          .set({ fixAtMs: Date.now() - 20 * MINUTE_MS - REPORT_INTERVAL_MS })
          .execute();
      if (command === 'noFix')
        await snapshotUpdate.set({ fixAtMs: null, lat: null, lng: null }).execute();
      const driver = await findUserByPhone(database, TEST_LOGINS.driver.phone);
      if (command === 'unlink' || driver?.vehicleId === null) {
        await database
          .updateTable('vehicles')
          .set({ assignedUserId: command === 'unlink' ? null : driver?.id })
          .where('id', '=', rickshaw.vehicleId)
          .execute();
      }
    },
  };
}
