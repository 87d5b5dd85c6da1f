import { expect, it } from 'vitest';
import { findSupersededIds, getDocumentTypeStatus } from './documentRules';

function parseDocuments(descriptions) {
  return descriptions.map((description, id) => {
    const [side, status] = description.split(' ');
    return {
      id,
      docType: 'aadhaar',
      documentSide: side === 'pdf' ? 'front' : side,
      mimeType: side === 'pdf' ? 'application/pdf' : 'image/jpeg',
      status,
    };
  });
}

it.each([
  [[], null],
  [['front uploaded', 'front rejected'], 'uploaded'],
  [['back rejected', 'front approved'], 'rejected'],
  [['front approved', 'back rejected', 'front rejected'], 'rejected'],
  [['pdf uploaded', 'back rejected', 'front rejected'], 'uploaded'],
  [['pdf approved', 'back rejected', 'front rejected'], 'approved'],
  [['pdf rejected', 'back rejected', 'front approved'], 'rejected'],
  [['front under_review', 'back uploaded'], 'uploaded'],
  [['back under_review', 'front approved'], 'under_review'],
  [['back approved', 'back rejected', 'front approved'], 'approved'],
  [['back approved'], 'front_missing'],
  [['back uploaded'], 'front_missing'],
  [['back rejected'], 'rejected'],
  [['front uploaded', 'front approved'], 'approved'],
  [['front rejected', 'front approved'], 'approved'],
  [['pdf rejected', 'front approved'], 'approved'],
  [['back rejected', 'pdf approved'], 'approved'],
  [['back rejected', 'back approved', 'front approved'], 'approved'],
  [['front rejected', 'front uploaded'], 'uploaded'],
])('derives the status of %j, newest first, as %s', (descriptions, expected) => {
  const otherType = { docType: 'pan', documentSide: 'front', status: 'rejected' };
  expect(getDocumentTypeStatus([otherType, ...parseDocuments(descriptions)], 'aadhaar')).toBe(
    expected,
  );
});

it.each([
  [['front uploaded', 'back uploaded', 'front under_review'], [2]],
  [
    ['pdf uploaded', 'back uploaded', 'front uploaded'],
    [1, 2],
  ],
  [['front uploaded', 'pdf uploaded'], []],
  [['front rejected', 'front uploaded'], []],
  [['front uploaded', 'front approved'], []],
])('finds in %j the superseded indexes %j', (descriptions, expected) => {
  expect(findSupersededIds(parseDocuments(descriptions))).toEqual(expected);
});
