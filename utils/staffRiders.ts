import type { BoardRow } from "@/domain/board";

/** The riders whose name or mobile number holds `search`, by name. */
export function findRiders(rows: readonly BoardRow[], search: string): BoardRow[] {
  const wanted = search.trim().toLowerCase();
  return rows
    .map((row) => ({ row, name: row.name.toLowerCase() }))
    .filter(({ row, name }) => name.includes(wanted) || row.mobile.includes(wanted))
    .sort((a, b) => Number(a.name > b.name) - Number(a.name < b.name))
    .map(({ row }) => row);
}
