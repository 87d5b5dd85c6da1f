import { expect, it } from 'vitest';
import { computeNextEmi, isEmiDueSoon } from './emiRules';

const LEDGER = { emiAmount: 6500, emiDueDay: 7, emiMonths: [{ emiMonth: '2027-02', coins: 300 }] };
const parseIndianTime = (time) => Date.parse(`${time}+05:30`);

it.each([
  [31, '2027-01-31T23:59', '2027-01-31', 6500],
  [31, '2027-02-01T00:00', '2027-02-28', 6200],
  [31, '2027-02-28T23:59', '2027-02-28', 6200],
  [31, '2027-03-01T00:00', '2027-03-31', 6500],
  [30, '2027-01-31T12:00', '2027-02-28', 6200],
  [30, '2028-02-10T12:00', '2028-02-29', 6500],
  [7, '2027-02-07T23:59', '2027-02-07', 6200],
  [7, '2027-12-08T00:00', '2028-01-07', 6500],
  [null, '2027-02-28T23:59', null, 6200],
])('day %s at %s is next due on %s with %i to pay', (emiDueDay, time, dueDate, payableAmount) => {
  expect(computeNextEmi({ ...LEDGER, emiDueDay }, parseIndianTime(time))).toMatchObject({
    dueDate,
    payableAmount,
  });
});

it('has no instalment without an amount, and none below zero', () => {
  const nowMs = parseIndianTime('2027-02-05T12:00');
  expect(computeNextEmi({ ...LEDGER, emiAmount: null }, nowMs)).toBeNull();
  const coveredEmi = computeNextEmi({ ...LEDGER, emiAmount: 200 }, nowMs);
  expect(coveredEmi).toMatchObject({ discountAmount: 200, payableAmount: 0 });
  expect(isEmiDueSoon(coveredEmi, nowMs)).toBe(false);
});

it.each([
  ['2027-02-01T23:59', false],
  ['2027-02-02T00:00', true],
  ['2027-02-07T23:59', true],
  ['2027-02-08T00:00', false],
])('at %s an instalment of the 7th is due soon: %s', (time, expected) => {
  const nowMs = parseIndianTime(time);
  expect(isEmiDueSoon(computeNextEmi(LEDGER, nowMs), nowMs)).toBe(expected);
});
