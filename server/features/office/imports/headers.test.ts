import { expect, it } from 'vitest';
import { identifyColumns } from './headers';

it.each([
  [
    'registrationNo',
    [
      'VEHICLENO',
      'V.No',
      'Toto No',
      'Vehicle Registration Number',
      'registration_no',
      'E-Rickshaw No.',
      'वाहन संख्या',
    ],
  ],
  ['trackerDeviceId', ['IMEI 1', 'Device Sr. No.', 'VLTD ID', 'IoT ID', 'Tracker ID', 'ट्रैकर नंबर']],
  [
    'driverPhone',
    [
      'मो. नं.',
      'M.NO',
      'Mobile No (10 digit)',
      'Contact Details',
      "Driver's mobile",
      'Phone/WhatsApp',
    ],
  ],
  [
    'driverName',
    ['Driver Name / चालक का नाम', 'Customer Name', 'Name of Borrower', "Driver's name", 'Driver'],
  ],
  [
    undefined,
    [
      'S.No',
      'Driver ID',
      'Vehicle Model',
      'Guarantor Mobile',
      'Mobile (guarantor)',
      'Father/Husband Name',
      'Mobile 2',
      'Unit',
    ],
  ],
])('maps headings to %s', (expected, headings) => {
  expect(identifyColumns(headings)).toEqual(headings.map(() => expected));
});
