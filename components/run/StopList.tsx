import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import type { ComponentType, ReactElement } from "react";
import { View } from "react-native";
import type { Stop } from "@/domain/run";
import { useStops } from "@/hooks/useRun";
import { useRunStore } from "@/store/runStore";
import StopRow from "./StopRow";

// All fixed, so that FlashList draws a row again only when its own stop changes.
const PADDING = { paddingHorizontal: 16, paddingBottom: 8 };
// Otherwise the list would chase the top row to wherever Optimize moved it.
const STAY_PUT = { disabled: true };
const keyOf = (stop: Stop): string => stop.id;
const renderStop: ListRenderItem<Stop> = ({ item }) => (
  <View className="pb-2">
    <StopRow stop={item} />
  </View>
);

export default function StopList({ Header }: { Header: ComponentType }): ReactElement {
  const refresh = useRunStore((state) => state.refresh);
  return (
    <FlashList
      data={useStops()}
      keyExtractor={keyOf}
      renderItem={renderStop}
      ListHeaderComponent={Header}
      contentContainerStyle={PADDING}
      maintainVisibleContentPosition={STAY_PUT}
      refreshing={false}
      onRefresh={refresh}
    />
  );
}
