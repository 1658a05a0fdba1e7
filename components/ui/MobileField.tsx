import type { ReactElement } from "react";
import { formatWithMask } from "react-native-mask-input";
import { tenDigitMobile } from "@/domain/account";
import Field, { type FieldProps } from "./Field";

const FIVE_DIGITS = [/\d/, /\d/, /\d/, /\d/, /\d/];
const MASK = [...FIVE_DIGITS, " ", ...FIVE_DIGITS];

interface MobileFieldProps extends Omit<FieldProps, "label" | "value" | "onChangeText"> {
  label?: string;
  /** Digits only. */
  value: string;
  onChangeText: (digits: string) => void;
}

export default function MobileField({
  label = "Mobile number",
  value,
  onChangeText,
  ...rest
}: MobileFieldProps): ReactElement {
  // The prefix goes before the mask is applied, or "+91 98765 43210" would become 91987 65432.
  const change = (typed: string): void => {
    const text = tenDigitMobile(typed) ?? typed.replace(/^0+/, "");
    onChangeText(formatWithMask({ text, mask: MASK }).unmasked);
  };
  return (
    <Field
      label={label}
      prefix="+91"
      inputMode="tel"
      autoComplete="tel"
      value={formatWithMask({ text: value, mask: MASK }).masked}
      onChangeText={change}
      {...rest}
    />
  );
}
