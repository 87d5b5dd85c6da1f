import { getPastTimestamp } from '../../dev/harness/testData';
import { chooseFile, findButton } from '../support/actions';
import { describeConflict, openConfirmation, openForm, openPicker } from './steps';

/** Builds a row for an edit on a vehicle's page. `describeCase` returns the colleague's update. */
function buildVehicleEdit(name, auditAction, describeCase, { isLinked = false } = {}) {
  return {
    name,
    route: 'PATCH /vehicles/{id}',
    auditAction,
    async createCase({ server, colleague, driver }) {
      const vehicle = await server.createVehicle({ assignedUserId: isLinked ? driver.id : null });
      const { colleagueUpdate, expectedColumns, ...testCase } = describeCase({
        vehicle,
        driver,
        otherDriver: await server.createUser(),
        uniqueNumber: server.generatePhone(),
      });
      return {
        screen: `vehicle/${vehicle.id}`,
        actAsColleague: () => colleague.patch(`/vehicles/${vehicle.id}`, colleagueUpdate),
        expectedRows: ['vehicles', { id: vehicle.id, ...expectedColumns }],
        ...testCase,
      };
    },
  };
}

const VEHICLE_EDITS = [
  buildVehicleEdit('Link a driver', 'vehicle_linked', ({ driver, otherDriver }) => ({
    openAction: (page) => openPicker(page, 'Link a driver', driver.name),
    colleagueUpdate: { assignedUserId: otherDriver.id },
    conflictText: describeConflict('Vehicle linked'),
    resultText: 'Unlink driver',
    expectedColumns: { assignedUserId: driver.id },
  })),
  buildVehicleEdit('Link a vehicle', 'vehicle_linked', ({ vehicle, driver, otherDriver }) => ({
    screen: `driver/${driver.id}`,
    openAction: (page) => openPicker(page, 'Link a vehicle', vehicle.registrationNo),
    colleagueUpdate: { assignedUserId: otherDriver.id },
    conflictText: describeConflict('Vehicle linked'),
    removedText: 'Link a vehicle',
    expectedColumns: { assignedUserId: driver.id },
  })),
  buildVehicleEdit(
    'Unlink driver',
    'vehicle_unlinked',
    ({ otherDriver }) => ({
      openAction: (page) => openConfirmation(page, 'Unlink driver'),
      colleagueUpdate: { assignedUserId: otherDriver.id },
      conflictText: describeConflict('Vehicle linked'),
      resultText: 'Link a driver',
      expectedColumns: { assignedUserId: null },
    }),
    { isLinked: true },
  ),
  buildVehicleEdit('Edit registration', 'vehicle_updated', ({ uniqueNumber }) => ({
    openAction: (page) =>
      openForm(page, 'Edit number or tracker', { 'Registration number': `DL${uniqueNumber}` }),
    colleagueUpdate: { registrationNo: `UP${uniqueNumber}` },
    conflictText: describeConflict('Vehicle edited'),
    expectedColumns: { registrationNo: `DL${uniqueNumber}` },
  })),
  buildVehicleEdit('Correct a tracker ID', 'vehicle_telemetry_discarded', ({ uniqueNumber }) => ({
    async openAction(page) {
      const control = await openForm(page, 'Edit number or tracker', {
        'Tracker ID': uniqueNumber,
      });
      await page.getByRole('radio', { name: 'mistyped' }).click();
      return control;
    },
    colleagueUpdate: { trackerDeviceId: `other-${uniqueNumber}` },
    conflictText: describeConflict('Vehicle edited'),
    expectedColumns: { trackerDeviceId: uniqueNumber },
  })),
];

export const FLEET_ACTIONS = [
  ...VEHICLE_EDITS,
  {
    name: 'Add vehicle',
    route: 'POST /vehicles',
    auditAction: 'vehicle_created',
    createCase({ server, colleague }) {
      const trackerDeviceId = server.generatePhone();
      const registrationNo = `DL${trackerDeviceId}`;
      return {
        screen: 'fleet',
        openAction: (page) =>
          openForm(page, 'Add vehicle', {
            'Registration number': registrationNo,
            'Tracker ID': trackerDeviceId,
          }),
        actAsColleague: () =>
          colleague.post('/vehicles', { registrationNo, trackerDeviceId: 'other' }),
        conflictText: 'This vehicle is already in the fleet.',
        expectedRows: ['vehicles', { registrationNo, trackerDeviceId }],
      };
    },
  },
  {
    name: 'Set odometer',
    route: 'PATCH /vehicles/{id}',
    auditAction: 'vehicle_odometer_set',
    async createCase({ server, colleague }) {
      const { id } = await server.createVehicle();
      return {
        screen: `vehicle/${id}`,
        openAction: (page) =>
          openForm(page, 'Set odometer', { 'Reading on the dashboard (km)': '21400' }),
        actAsColleague: () => colleague.delete(`/vehicles/${id}`),
        conflictText: describeConflict('Vehicle removed'),
        expectedRows: ['telemetrySnapshots', { vehicleId: id, odometerKm: 21400 }],
      };
    },
  },
  {
    name: 'Remove vehicle',
    route: 'DELETE /vehicles/{id}',
    auditAction: 'vehicle_deleted',
    async createCase({ server, colleague }) {
      const { id } = await server.createVehicle();
      return {
        screen: `vehicle/${id}`,
        openAction: (page) => openConfirmation(page, 'Remove vehicle'),
        actAsColleague: () => colleague.delete(`/vehicles/${id}`),
        conflictText: describeConflict('Vehicle removed'),
        resultText: 'No vehicles found',
        expectedRows: ['vehicles', { id }, 0],
      };
    },
  },
  {
    name: 'Acknowledge',
    route: 'POST /alerts/{id}/acknowledge',
    auditAction: 'alert_acknowledged',
    async createCase({ server, clerk, colleague }) {
      const vehicle = await server.createVehicle();
      await server.sendReports(vehicle, { tempC: 58, reportedAt: getPastTimestamp(3) });
      await server.sendReports(vehicle, { tempC: 44 });
      const [{ id }] = (await colleague.get(`/alerts?vehicleId=${vehicle.id}`)).body.items;
      return {
        screen: `vehicle/${vehicle.id}`,
        openAction: (page) => findButton(page, 'Acknowledge'),
        actAsColleague: () => colleague.post(`/alerts/${id}/acknowledge`),
        conflictText: describeConflict('Alert acknowledged'),
        resultText: 'Acknowledged · First Clerk',
        expectedRows: ['alerts', { id, acknowledgedBy: clerk.id }],
      };
    },
  },
  {
    name: 'Create key',
    route: 'POST /ingest-keys',
    auditAction: 'ingest_key_created',
    async createCase({ server, colleague }) {
      const { id: vehicleId, registrationNo } = await server.createVehicle();
      return {
        screen: 'trackers',
        async openAction(page) {
          const control = await openForm(page, 'Create key', { 'Key name': 'Gateway' });
          await (await openPicker(page, 'Limit to one vehicle', registrationNo)).click();
          return control;
        },
        actAsColleague: () => colleague.delete(`/vehicles/${vehicleId}`),
        conflictText: describeConflict('Vehicle removed'),
        successText: 'Copy the key now. It is not shown again.',
        expectedRows: ['ingestKeys', { vehicleId }],
      };
    },
  },
  {
    name: 'Revoke',
    route: 'DELETE /ingest-keys/{id}',
    auditAction: 'ingest_key_revoked',
    async createCase({ server, colleague, driver: { name } }) {
      await server.database.deleteFrom('ingestKeys').execute();
      const { id } = (await colleague.post('/ingest-keys', { name })).body;
      return {
        screen: 'trackers',
        async openAction(page) {
          await page.getByText(name).waitFor();
          return openConfirmation(page, 'Revoke');
        },
        actAsColleague: () => colleague.delete(`/ingest-keys/${id}`),
        conflictText: describeConflict('Tracker key revoked'),
        resultText: 'No keys yet',
        expectedRows: ['ingestKeys', { id }, 0],
      };
    },
  },
  {
    name: 'Import these changes',
    route: 'POST /imports/vehicles',
    auditAction: 'vehicles_imported',
    async createCase({ server, colleague }) {
      const { id, registrationNo, trackerDeviceId } = await server.createVehicle();
      const newDeviceId = server.generatePhone();
      const csv = `Vehicle No,IMEI\n${registrationNo},${trackerDeviceId}\nDL${newDeviceId},${newDeviceId}\n`;
      return {
        screen: 'import',
        async openAction(page) {
          await chooseFile(page, 'Choose a file', 'fleet.csv', Buffer.from(csv));
          const control = findButton(page, 'Import these changes');
          await control.waitFor();
          return control;
        },
        actAsColleague: () => colleague.patch(`/vehicles/${id}`, { trackerDeviceId: 'other' }),
        conflictText: 'was changed after your preview',
        successText: 'Imported: 1 new, 0 changed, 1 unchanged.',
        expectedRows: ['vehicles', { trackerDeviceId: newDeviceId }],
      };
    },
  },
];
