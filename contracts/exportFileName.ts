/** Every download of an export has the same name, and two exports of a month have different ones. */
export function getExportFileName({
  id,
  emiMonth,
}: {
  id: string;
  emiMonth: string | null;
}): string {
  return `redemptions-${emiMonth ?? 'all'}-${id.slice(0, 6)}.csv`;
}
