export const fleet = {
  fleet: {
    title: 'Fleet',
    add: 'Add vehicle',
    search: 'Search by registration, tracker or driver',
    filters: {
      all: 'All',
      overheated: 'Overheated',
      low_charge: 'Low charge',
      stale: 'Stale',
      unassigned: 'No driver',
    },
    empty: 'No vehicles found',
    emptyHint: 'Add a vehicle, or import your list.',
    mapLegend:
      'On the map: {{count}}. Red: very hot. Amber: hot or low charge. Grey: old location.',
  },
  vehicle: {
    title: 'Vehicle',
    linkDriver: 'Link a driver',
    noFreeDriver: 'No driver without a vehicle was found.',
    unlink: 'Unlink driver',
    unlinkQuestion: '{{name}} will no longer see {{registrationNo}} or get its alerts.',
    edit: 'Edit number or tracker',
    trackerChange: {
      question: 'Replaced or mistyped?',
      replaced: 'The tracker was replaced',
      replacedHint: 'Totals and history continue.',
      mistyped: 'The old ID was mistyped',
      mistypedHint: 'Readings, totals and history so far are deleted for good.',
    },
    setOdometer: 'Set odometer',
    odometerHint: 'The total of {{registrationNo}} continues from the reading that you enter.',
    remove: 'Remove vehicle',
    removeQuestion: '{{registrationNo}}, its history and its own keys will be deleted for good.',
  },
  trackers: {
    title: 'Trackers',
    tabs: {
      keys: 'Keys',
      never_reported: 'Never reported',
      silent: 'Silent',
      no_battery_fields: 'No battery data',
      corrected: 'Corrected',
      rejections: 'Unknown or refused',
    },
    hints: {
      keys: 'A tracker, or your Traccar server, needs a key to send reports.',
      never_reported: 'Nothing has ever arrived from these. Check the tracker ID and the key.',
      silent: "No new report for over 10 minutes. Check the tracker's power, SIM and clock.",
      no_battery_fields:
        "Reports arrive without battery values. Check the battery cable and the server's field map.",
      corrected:
        'These trackers send a wrong time, or no usable counter. The server corrects it by itself.',
      rejections:
        "Reports refused in the last 7 days. An unknown device matches no vehicle, or used another vehicle's key.",
    },
    rejections: {
      DEVICE_UNKNOWN: 'Unknown device',
      TIMESTAMP_INVALID: 'Wrong date or time',
      REPORT_INVALID: 'Unreadable report',
    },
    clock: {
      ahead: 'Clock corrected: {{duration}} ahead',
      behind: 'Clock corrected: {{duration}} behind',
      rollover: 'Date corrected: about {{years}} years off (GPS week rollover)',
    },
    corrections: {
      gps_distance: 'Distance from GPS',
      odometer_increments: 'Counter differs from the total: only its increases count',
      gps_run_hours: 'Run hours from GPS',
    },
    lacksBatteryData: 'Sends no battery data',
    silentSince: 'Silent since {{time}}',
    reportCount_one: '{{count}} report',
    reportCount_other: '{{count}} reports',
    noDeviceId: 'No tracker ID',
    noFaults: 'No tracker has this problem',
    noKeys: 'No keys yet',
    createKey: 'Create key',
    allVehicles: 'All vehicles',
    limitToVehicle: 'Limit to one vehicle',
    shownOnce: 'Copy the key now. It is not shown again.',
    snippets: {
      key: 'Key',
      traccar: 'Traccar settings',
      osmand: 'OsmAnd address',
    },
    revoke: 'Revoke',
    revokeQuestion: 'Trackers that use “{{name}}” stop reporting at once.',
  },
};

export const vehicleErrors = {
  REGISTRATION_IN_USE: 'This vehicle is already in the fleet.',
  TRACKER_IN_USE: 'Another vehicle uses this tracker.',
  DRIVER_HAS_VEHICLE: 'This driver already has a vehicle. Unlink it first.',
};
