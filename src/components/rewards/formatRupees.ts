import { formatNumber } from '../../utils/format';

export function formatRupees(amount: number): string {
  return `${amount < 0 ? '−' : ''}₹${formatNumber(Math.abs(amount))}`;
}
