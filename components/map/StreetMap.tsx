import { type ReactElement, useEffect, useMemo, useState } from "react";
import { useColorScheme } from "react-native";
import MapView, { type LatLng, Marker, Polyline, PROVIDER_GOOGLE } from "react-native-maps";
import type { Point } from "@/domain/geo";
import { usePalette } from "@/theme";
import MapPin from "./MapPin";
import { type Pin, pinsOf, type RouteMapProps } from "./mapTypes";
import { regionAround } from "./sketchLayout";

const FIRST_PAINT_MS = 500;
const CENTRE = { x: 0.5, y: 0.5 };

const latLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

function StopMarker({ pin, onPress }: { pin: Pin; onPress(): void }): ReactElement {
  // A tracked marker is drawn again on every frame, which a modest phone cannot afford.
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setPainted(true), FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={latLng(pin)}
      anchor={CENTRE}
      zIndex={pin.open ? 10_000 - pin.number : 0}
      tracksViewChanges={!painted}
      accessibilityLabel={`Stop ${pin.number}`}
      onPress={onPress}
    >
      <MapPin pin={pin} />
    </Marker>
  );
}

/** Google's map, view only. Android crashes if this is mounted without a key. */
export default function StreetMap({ stops, position, onSelectStop }: RouteMapProps): ReactElement {
  const palette = usePalette();
  const scheme = useColorScheme();
  const pins = useMemo(() => pinsOf(stops), [stops]);
  const line = [...(position ? [position] : []), ...pins.filter((pin) => pin.open)];
  return (
    <MapView
      style={{ flex: 1 }}
      provider={PROVIDER_GOOGLE}
      initialRegion={regionAround(pins, position)}
      showsUserLocation={position !== null}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      {line.length > 1 && (
        <Polyline coordinates={line.map(latLng)} strokeColor={palette.accent} strokeWidth={3} />
      )}
      {pins.map((pin) => (
        <StopMarker
          // A painted marker does not change, so a new look needs a new marker.
          key={[pin.id, pin.number, pin.color, pin.next, scheme].join()}
          pin={pin}
          onPress={() => onSelectStop(pin.id)}
        />
      ))}
    </MapView>
  );
}
