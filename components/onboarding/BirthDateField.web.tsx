import type { ReactElement } from "react";
import Labelled from "@/components/ui/Labelled";
import { EARLIEST_BIRTH_DATE } from "@/domain/onboardingDetails";
import { classes } from "@/utils/classes";
import type { BirthDateProps } from "./birthDate";

export default function BirthDateField({
  value,
  onChange,
  ...frame
}: BirthDateProps): ReactElement {
  return (
    <Labelled {...frame}>
      <input
        type="date"
        aria-label={frame.label}
        aria-invalid={!!frame.error}
        min={EARLIEST_BIRTH_DATE}
        max="9999-12-31"
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{ colorScheme: "light dark" }}
        className={classes(
          "box-border min-h-[52px] w-full rounded-xl border border-solid bg-surface px-3 font-text text-[1.0625rem] text-ink outline-accent",
          frame.error ? "border-danger" : "border-outline",
        )}
      />
    </Labelled>
  );
}
