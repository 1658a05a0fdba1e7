import { hasPoint, type Point } from "@/domain/geo";
import { isOpen, type Stop } from "@/domain/run";
import type { ColorName } from "@/theme/colors";
import { nextStop } from "@/utils/runProgress";

export interface RouteMapProps {
  /** All of the run's stops in route order: a pin's number is its place here. */
  stops: readonly Stop[];
  position: Point | null;
  onSelectStop(id: string): void;
}

export interface Pin extends Point {
  id: string;
  number: number;
  open: boolean;
  next: boolean;
  color: ColorName;
}

const FINISHED: Partial<Record<Stop["status"], ColorName>> = {
  delivered: "positive",
  failed: "danger",
};

/** Released stops and stops without coordinates keep their number but get no pin. */
export function pinsOf(stops: readonly Stop[]): Pin[] {
  const next = nextStop(stops) ?? stops.find(isOpen);
  return stops.flatMap((stop, index) => {
    if (!hasPoint(stop) || stop.status === "released") return [];
    const { id, lat, lng } = stop;
    const color = FINISHED[stop.status] ?? "accent";
    return { id, lat, lng, number: index + 1, open: isOpen(stop), next: stop === next, color };
  });
}
