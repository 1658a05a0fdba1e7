import { cva, type VariantProps } from "class-variance-authority";
import type { ReactElement } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";
import { classes } from "@/utils/classes";

const look = cva("", {
  variants: {
    variant: {
      title: "font-strong text-2xl",
      heading: "font-strong text-lg",
      body: "font-text text-base",
      strong: "font-strong text-base",
      caption: "font-text text-sm",
      label: "font-strong text-sm",
      figure: "font-figure text-2xl",
      number: "font-figure text-base",
    },
    color: {
      ink: "text-ink",
      canvas: "text-canvas",
      muted: "text-muted",
      accent: "text-accent",
      onAccent: "text-on-accent",
      positive: "text-positive",
      warning: "text-warning",
      danger: "text-danger",
      info: "text-info",
    },
  },
  defaultVariants: { variant: "body", color: "ink" },
});

const TABULAR: TextStyle = { fontVariant: ["tabular-nums"] };

export type TextColor = NonNullable<VariantProps<typeof look>["color"]>;
export type TextProps = NativeTextProps & VariantProps<typeof look>;

export default function Text({ variant, color, className, ...rest }: TextProps): ReactElement {
  return (
    <NativeText
      className={classes(look({ variant, color }), className)}
      style={variant === "figure" || variant === "number" ? TABULAR : undefined}
      {...rest}
    />
  );
}
