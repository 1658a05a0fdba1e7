import { useState, type ReactElement } from "react";
import Button from "@/components/ui/Button";

interface FirstFewProps<Item> {
  items: readonly Item[];
  /** How many show at first, and how many more with each press. */
  step?: number;
  render: (item: Item, index: number) => ReactElement;
}

/** A list inside a form, where a virtual list cannot go. */
export default function FirstFew<Item>({
  items,
  step = 25,
  render,
}: FirstFewProps<Item>): ReactElement {
  const [shown, setShown] = useState(step);
  const left = items.length - shown;
  return (
    <>
      {items.slice(0, shown).map(render)}
      {left > 0 && (
        <Button
          variant="ghost"
          size="compact"
          label={`Show more (${left} left)`}
          onPress={() => setShown(shown + step)}
        />
      )}
    </>
  );
}
