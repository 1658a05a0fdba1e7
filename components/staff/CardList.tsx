import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";

const PADDING = { paddingHorizontal: 16, paddingBottom: 16 };
// Otherwise a filter or a new notice would scroll the list to follow its top row.
const STAY_PUT = { disabled: true };
const Gap = (): ReactElement => <View className="h-2" />;

/** A screen's whole content: a header, then any number of cards. */
export default function CardList<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      contentContainerStyle={PADDING}
      maintainVisibleContentPosition={STAY_PUT}
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
