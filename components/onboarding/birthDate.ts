import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { LabelledProps } from "@/components/ui/Labelled";

export interface BirthDateProps extends LabelledProps {
  /** yyyy-mm-dd, or empty. */
  value: string;
  onChange: (date: string) => void;
}

export const birthDateLabel = (date: string): string => format(parseISO(date), "d MMM yyyy");
