/** "1 stop", "3 stops". */
export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

export function errorText(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
