import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useQueryClient } from "@tanstack/react-query";
import { startTransition, useEffect, useState } from "react";
import { rereadShown } from "../../hooks/common/queryClient";
import screenLayout from "../screenLayout";
import PillTabBar from "./PillTabBar";

import { TABS } from "./tabs";

const Tabs = createBottomTabNavigator();
const OPTIONS = { headerShown: false };
const ENTRIES = Object.entries(TABS);
const DRAW_AHEAD_MS = 100;
const tabBar = (props) => <PillTabBar {...props} />;

/** How many tabs are drawn ahead of her first tap on them: one more at a time, after launch. */
function useDrawnAhead() {
  const [count, setCount] = useState(1);
  useEffect(() => {
    if (count === ENTRIES.length) return undefined;
    const timer = setTimeout(() => startTransition(() => setCount(count + 1)), DRAW_AHEAD_MS);
    return () => clearTimeout(timer);
  }, [count]);
  return count;
}

export default function MainTabs() {
  const drawn = useDrawnAhead();
  const client = useQueryClient();
  // She can reach a tab before it has caught up with a write, or after the business day has turned.
  const listeners = { state: () => rereadShown(client, { cancelRefetch: false }) };
  return (
    <Tabs.Navigator
      tabBar={tabBar}
      screenOptions={OPTIONS}
      screenLayout={screenLayout}
      screenListeners={listeners}
    >
      {ENTRIES.map(([name, { screen }], place) => (
        <Tabs.Screen key={name} name={name} component={screen} options={{ lazy: place >= drawn }} />
      ))}
    </Tabs.Navigator>
  );
}
