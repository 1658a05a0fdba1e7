import { indiaClockTime, indiaDate } from "@/domain/indiaTime";
import { formatRupees } from "@/domain/money";
import { dayLabel } from "./dates";

/** "Wed 6 Jan, 2:05 pm" in India. */
export function momentLabel(at: string): string {
  return `${dayLabel(indiaDate(at))}, ${indiaClockTime(at)}`;
}

/** "just now", "12 min ago", "2 h 5 min ago", and the date once a day has passed. */
export function agoLabel(at: string, now: number): string {
  const minutes = Math.floor((now - Date.parse(at)) / 60_000);
  if (minutes < 1) return "just now";
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes >= 24 * 60) return `on ${dayLabel(indiaDate(at))}`;
  return `${Math.floor(minutes / 60)} h ${minutes % 60 ? `${minutes % 60} min ` : ""}ago`;
}

export function heardLabel(heardAt: string | null, now: number): string {
  return heardAt ? `Last heard from ${agoLabel(heardAt, now)}` : "Not heard from yet";
}

export function signedRupees(rupees: number): string {
  return `${rupees > 0 ? "+" : ""}${formatRupees(rupees)}`;
}
