import type { ReportRejectionCode } from '../../../../contracts/enums';
import type { Dependencies } from '../../../config/dependencies';
import { groupBy } from '../../../utils/groupBy';
import { raiseAlerts } from '../alerts/service';
import { notifyChargingStops } from '../chargingAlerts/service';
import { deleteSamples } from '../history/repository';
import { lockVehiclesByDevice, type LockedVehicle } from '../snapshots/lockVehicles';
import {
  encodeVehicle,
  saveVehicles,
  type EncodedVehicle,
  type VehicleWrite,
} from '../snapshots/saveVehicles';
import { applyReport, type VehicleEvent } from '../state/applyReport';
import type { TimeRange } from '../state/clock';
import type { TelemetryReport } from '../state/report';

export interface QueuedReport {
  report: TelemetryReport;
  receivedAtMs: number;
  /** DEVICE_UNKNOWN until `commitReports` finds the vehicle; null once the report is accepted. */
  rejectionCode: ReportRejectionCode | null;
}

/** Requests keep their order of arrival, and the reports of each go oldest first. */
function compareReports(first: QueuedReport, second: QueuedReport): number {
  const getTime = ({ report, receivedAtMs }: QueuedReport): number =>
    (report.reportedAtMs ?? receivedAtMs) || 0;
  return first.receivedAtMs - second.receivedAtMs || getTime(first) - getTime(second);
}

interface VehicleOutcome extends VehicleWrite {
  events: VehicleEvent[];
  misdatedRange: TimeRange | undefined;
}

function applyReports(vehicle: LockedVehicle, reports: QueuedReport[]): VehicleOutcome {
  const { vehicleId, trackerAssignedAtMs, linkedAtMs } = vehicle;
  const write: VehicleOutcome = {
    vehicleId,
    state: vehicle.state,
    recentBucket: vehicle.recentBucket,
    replayFromMs: vehicle.replayFromMs,
    samples: [],
    closedDays: [],
    events: [],
    misdatedRange: undefined,
  };
  reports.sort(compareReports).forEach((queued, index) => {
    const { report, receivedAtMs } = queued;
    const isNewestOfRequest = reports[index + 1]?.receivedAtMs !== receivedAtMs;
    const { state, isAccepted, events, sample, isLate, closedDay, misdatedRange } = applyReport(
      write.state,
      report,
      { trackerAssignedAtMs, linkedAtMs, receivedAtMs, isNewestOfRequest },
    );
    queued.rejectionCode = isAccepted ? null : 'TIMESTAMP_INVALID';
    write.state = state;
    write.events.push(...events);
    if (sample) write.samples.push(sample);
    if (sample && isLate)
      write.replayFromMs = Math.min(sample.atMs, write.replayFromMs ?? Infinity);
    if (misdatedRange) {
      write.misdatedRange = misdatedRange;
      write.replayFromMs = Math.min(misdatedRange.fromMs, write.replayFromMs ?? Infinity);
    }
    if (closedDay) write.closedDays.push(closedDay);
  });
  return write;
}

/** Locks, reduces and writes `reports` in one transaction, with their alerts and messages. */
export function commitReports(dependencies: Dependencies, reports: QueuedReport[]): Promise<void> {
  const reportsByDevice = groupBy(reports, ({ report }) => report.deviceId);
  return dependencies.database.transaction().execute(async (transaction) => {
    const vehicles: EncodedVehicle[] = [];
    const events: (VehicleEvent & { vehicleId: string })[] = [];
    const misdatedRanges = new Map<string, TimeRange>();
    await lockVehiclesByDevice(transaction, [...reportsByDevice.keys()], (vehicle) => {
      const write = applyReports(vehicle, reportsByDevice.get(vehicle.deviceId) ?? []);
      vehicles.push(encodeVehicle(write, !write.misdatedRange));
      if (write.misdatedRange) misdatedRanges.set(vehicle.vehicleId, write.misdatedRange);
      for (const event of write.events) events.push({ ...event, vehicleId: vehicle.vehicleId });
    });
    await saveVehicles(transaction, vehicles);
    for (const [vehicleId, range] of misdatedRanges)
      await deleteSamples(transaction, vehicleId, range);
    const alertEvents = events.filter((event) => event.kind !== 'charging_stopped');
    const chargingStops = events.filter((event) => event.kind === 'charging_stopped');
    if (alertEvents.length > 0) await raiseAlerts(transaction, dependencies, alertEvents);
    if (chargingStops.length > 0)
      await notifyChargingStops(transaction, dependencies, chargingStops);
  });
}
