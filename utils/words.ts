/** "1 stop", "3 stops". */
export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

/** "+91 98765 43210" for the ten digits. */
export function mobileLabel(mobile: string): string {
  return `+91 ${mobile.slice(0, 5)} ${mobile.slice(5)}`;
}

export function errorText(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
