import { type ReactElement, useRef, useState } from "react";
import { type GestureResponderEvent, Platform, StyleSheet, View } from "react-native";
import type { Stroke } from "@/domain/proof";
import { INK, inkPath, PAD } from "@/lib/signatureInk";
import SignaturePadInk from "./SignaturePadInk";

interface SignaturePadProps {
  strokes: readonly Stroke[];
  /** Called once for each stroke, when the finger lifts. */
  onChange(strokes: Stroke[]): void;
  /** Switch the surrounding scroll off meanwhile, or it steals the stroke. */
  onDrawingChange?(drawing: boolean): void;
}

const FRAME = {
  aspectRatio: PAD.width / PAD.height,
  backgroundColor: INK.paper,
  ...Platform.select({ web: { touchAction: "none", userSelect: "none" } as object }),
};

const within = (value: number, most: number): number =>
  Math.round(Math.min(Math.max(value, 0), most) * 10) / 10;

export default function SignaturePad({
  strokes,
  onChange,
  onDrawingChange,
}: SignaturePadProps): ReactElement {
  const [scale, setScale] = useState(1);
  const [wet, setWet] = useState<Stroke>([]);
  const touch = useRef({ left: 0, top: 0, points: [] as Stroke });

  function extend({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const { left, top, points } = touch.current;
    points.push([
      within((pageX - left) / scale, PAD.width),
      within((pageY - top) / scale, PAD.height),
    ]);
    setWet([...points]);
  }

  function begin(event: GestureResponderEvent): boolean {
    // `locationX` is measured from another view once the finger leaves the pad, so read it only now.
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    touch.current = { left: pageX - locationX, top: pageY - locationY, points: [] };
    extend(event);
    onDrawingChange?.(true);
    // Keeps Android's own scroll view from taking the touch.
    return true;
  }

  function finish(): void {
    onChange([...strokes, touch.current.points]);
    setWet([]);
    onDrawingChange?.(false);
  }

  return (
    <View
      accessible
      role="img"
      aria-label="Signature pad"
      testID="signature-pad"
      className="w-full overflow-hidden rounded-xl border border-outline"
      style={FRAME}
      onLayout={({ nativeEvent: { layout } }) => setScale(layout.width / PAD.width || 1)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderMove={extend}
      onResponderRelease={finish}
      onResponderTerminate={finish}
    >
      <View style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}>
        <SignaturePadInk path={inkPath([...strokes, wet])} scale={scale} />
      </View>
    </View>
  );
}
