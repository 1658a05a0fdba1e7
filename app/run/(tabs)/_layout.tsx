import { useIsFocused } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import RiderTabBar from "@/components/run/RiderTabBar";

/** Out of sight, the map would keep the GPS busy and every tab would redraw at each save. */
function WhileShown({ children }: { children: ReactElement }): ReactElement | null {
  return useIsFocused() ? children : null;
}

export default function RiderTabs(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <RiderTabBar {...props} />}
      // Today's Run stays, to keep its place in the list.
      screenLayout={({ route, children }) =>
        route.name === "index" ? children : <WhileShown>{children}</WhileShown>
      }
    />
  );
}
