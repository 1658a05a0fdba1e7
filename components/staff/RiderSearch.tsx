import type { ReactElement } from "react";
import Field from "@/components/ui/Field";

const FEW_RIDERS = 10;

interface RiderSearchProps {
  among: number;
  value: string;
  onChange: (search: string) => void;
}

export default function RiderSearch({
  among,
  value,
  onChange,
}: RiderSearchProps): ReactElement | null {
  if (among <= FEW_RIDERS && !value) return null;
  return (
    <Field
      label="Find a rider"
      placeholder="Name or mobile number"
      autoCorrect={false}
      returnKeyType="search"
      value={value}
      onChangeText={onChange}
    />
  );
}
