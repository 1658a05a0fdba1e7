import { Tabs } from "expo-router/js-tabs";
import { useNavigationState } from "expo-router/react-navigation";
import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import RiderTabBar from "@/components/run/RiderTabBar";
import { classes } from "@/utils/classes";

type TabsProps = ComponentProps<typeof Tabs>;

// Out of sight, the map would keep the GPS busy and every tab would redraw at each save, so only
// Today's Run stays, to keep its place in the list.
function Tab({ name, children }: { name: string; children: ReactElement }): ReactElement | null {
  const selected = useNavigationState(({ routes, index }) => routes[index]?.name === name);
  if (!selected && name !== "index") return null;
  return <View className={classes("flex-1", !selected && "web:invisible")}>{children}</View>;
}

const tabBar: TabsProps["tabBar"] = (props) => <RiderTabBar {...props} />;
const inTab: TabsProps["screenLayout"] = ({ route, children }) => (
  <Tab name={route.name}>{children}</Tab>
);

export default function RiderTabs(): ReactElement {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={tabBar} screenLayout={inTab} />;
}
