import { Canvas, Group, Path } from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import { INK } from "@/lib/signatureInk";

export interface InkProps {
  path: string;
  /** Points on screen for each unit of the pad. */
  scale: number;
}

export default function SignaturePadInk({ path, scale }: InkProps): ReactElement {
  return (
    <Canvas style={{ flex: 1 }}>
      <Group transform={[{ scale }]}>
        <Path
          path={path}
          color={INK.color}
          // oxlint-disable-next-line react/style-prop-object -- Skia's paint style, not CSS
          style="stroke"
          strokeWidth={INK.width}
          strokeCap="round"
          strokeJoin="round"
        />
      </Group>
    </Canvas>
  );
}
