import { expect, it } from 'vitest';
import { getDocumentTypeStatus } from './documentRules';

it.each([
  [[], null],
  [['front uploaded', 'front rejected'], 'uploaded'],
  [['back rejected', 'front approved'], 'rejected'],
  [['front approved', 'back rejected'], 'approved'],
  [['front under_review', 'back uploaded'], 'uploaded'],
  [['back under_review', 'front approved'], 'under_review'],
  [['back approved', 'back rejected', 'front approved'], 'approved'],
  [['back approved'], null],
])('derives the status of %j, newest first, as %s', (descriptions, expected) => {
  const documents = descriptions.map((description) => {
    const [documentSide, status] = description.split(' ');
    return { docType: 'aadhaar', documentSide, status };
  });
  expect(
    getDocumentTypeStatus(
      [{ docType: 'pan', documentSide: 'front', status: 'rejected' }, ...documents],
      'aadhaar',
    ),
  ).toBe(expected);
});
