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
    'loanNumber',
    [
      'loanNumber',
      'Loan A/c No.',
      'LOAN A/C',
      'Loan Account Number',
      'Loan ID',
      'Loan #',
      'LAN',
      'लोन नं.',
      'ऋण खाता संख्या',
    ],
  ],
  [
    'emiAmount',
    [
      'emiAmount',
      'EMI',
      'EMI Amount',
      'E.M.I. Amt (Rs.)',
      'EMI (₹)',
      'Monthly Installment',
      'EMI/Month',
      'किस्त (EMI)',
      'किस्त की रकम',
    ],
  ],
  [
    'emiDueDay',
    [
      'emiDueDay',
      'Due Day (1-31)',
      'EMI Date',
      'EMI Due Date',
      'Due on',
      'Due day of the month',
      'किस्त की तारीख़',
    ],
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
      'Loan',
      'Loan Amount',
      'Loan Date',
      'Bank A/c No.',
      'EMI No.',
      'EMI #',
      'No. of EMI',
      'EMI Paid',
      'EMI Due',
      'Total EMI',
      'EMI/Week',
      'EMI Start Date',
      'Insurance Due Date',
      'किस्त संख्या',
    ],
  ],
])('maps headings to %s', (expected, headings) => {
  expect(identifyColumns(headings)).toEqual(headings.map(() => expected));
});
