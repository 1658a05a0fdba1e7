import type { Region } from "react-native-maps";
import { kmBetween, type Point } from "@/domain/geo";
import type { Pin } from "./mapTypes";

export interface Size {
  width: number;
  height: number;
}

export interface Spot {
  x: number;
  y: number;
}

export interface PlacedPin extends Pin, Spot {
  /** Drawn as a dot when false: it is finished, or its number would cover another. */
  numbered: boolean;
}

export interface Sketch {
  pins: PlacedPin[];
  /** `kmAway` is set when the rider is beyond the drawing and shown at its edge. */
  rider: (Spot & { kmAway: number | null }) | null;
}

export const PIN_RADIUS = 13;
const MARGIN = 24;
// About 300 m, so that one stop, or one building, is not blown up to fill the drawing.
const SMALLEST_SPAN = 0.003;

function bounds(points: readonly Point[]): { centre: Point; north: number; east: number } {
  const lats = points.map((point) => point.lat);
  const lngs = points.map((point) => point.lng);
  const [south, top] = [Math.min(...lats), Math.max(...lats)];
  const [west, right] = [Math.min(...lngs), Math.max(...lngs)];
  return {
    centre: { lat: (south + top) / 2, lng: (west + right) / 2 },
    north: Math.max(top - south, SMALLEST_SPAN),
    east: Math.max(right - west, SMALLEST_SPAN),
  };
}

/** The stops, and the rider too unless that would shrink them to a speck. */
function pointsToFit(stops: readonly Point[], position: Point | null): readonly Point[] {
  if (!position) return stops;
  if (stops.length < 2) return [...stops, position];
  const alone = bounds(stops);
  const both = bounds([...stops, position]);
  const near = Math.max(both.north, both.east) <= 1.6 * Math.max(alone.north, alone.east);
  return near ? [...stops, position] : stops;
}

/** What a street map shows first. */
export function regionAround(stops: readonly Point[], position: Point | null): Region | undefined {
  const fitted = pointsToFit(stops, position);
  if (fitted.length === 0) return undefined;
  const { centre, north, east } = bounds(fitted);
  return {
    latitude: centre.lat,
    longitude: centre.lng,
    latitudeDelta: north * 1.25,
    longitudeDelta: east * 1.25,
  };
}

function projector(points: readonly Point[], size: Size): (point: Point) => Spot {
  const { centre, north, east } = bounds(points);
  const squeeze = Math.cos((centre.lat * Math.PI) / 180);
  const scale = Math.min(
    Math.max(1, size.width - 2 * MARGIN) / (east * squeeze),
    Math.max(1, size.height - 2 * MARGIN) / north,
  );
  return ({ lat, lng }) => ({
    x: size.width / 2 + (lng - centre.lng) * squeeze * scale,
    y: size.height / 2 - (lat - centre.lat) * scale,
  });
}

/** Pulls a spot towards the centre until it is inside, keeping its direction. */
function pullInside(spot: Spot, { width, height }: Size): Spot | null {
  const [dx, dy] = [spot.x - width / 2, spot.y - height / 2];
  const beyond = Math.max(Math.abs(dx) / (width / 2 - 12), Math.abs(dy) / (height / 2 - 12));
  return beyond > 1 ? { x: width / 2 + dx / beyond, y: height / 2 + dy / beyond } : null;
}

/** North is up. The next stop gets its number first, then the others in route order. */
export function layOutSketch(pins: readonly Pin[], position: Point | null, size: Size): Sketch {
  const fitted = pointsToFit(pins, position);
  if (fitted.length === 0) return { pins: [], rider: null };
  const project = projector(fitted, size);
  const taken = pins.filter((pin) => pin.next).map(project);
  const placed = pins.map((pin) => {
    const spot = project(pin);
    const clear = taken.every(({ x, y }) => Math.hypot(x - spot.x, y - spot.y) >= 2 * PIN_RADIUS);
    const numbered = pin.next || (pin.open && clear);
    if (numbered) taken.push(spot);
    return { ...pin, ...spot, numbered };
  });
  if (!position) return { pins: placed, rider: null };
  const spot = project(position);
  const atEdge = pullInside(spot, size);
  const target = pins.find((pin) => pin.next) ?? pins[0];
  const kmAway = atEdge && target ? kmBetween(position, target) : null;
  return { pins: placed, rider: { ...(atEdge ?? spot), kmAway } };
}

/** The pin that a thumb meant, preferring one that shows its number. */
export function pinNear(pins: readonly PlacedPin[], tap: Spot): PlacedPin | undefined {
  const gap = (pin: PlacedPin): number =>
    Math.hypot(pin.x - tap.x, pin.y - tap.y) - (pin.numbered ? PIN_RADIUS : 0);
  return pins.filter((pin) => gap(pin) <= 16).sort((a, b) => gap(a) - gap(b))[0];
}
