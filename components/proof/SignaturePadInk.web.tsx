import { type ReactElement, useLayoutEffect, useRef } from "react";
import { paintInk } from "@/lib/signatureCanvas";
import type { InkProps } from "./SignaturePadInk";

export default function SignaturePadInk({ path, scale }: InkProps): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  useLayoutEffect(() => {
    if (canvas.current) paintInk(canvas.current, path, scale * window.devicePixelRatio);
  }, [path, scale]);
  return <canvas ref={canvas} style={{ width: "100%", height: "100%" }} />;
}
