import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useQueryClient } from "@tanstack/react-query";
import { rereadNear } from "../../hooks/common/reread";
import screenLayout from "../screenLayout";
import DrawnAhead from "./DrawnAhead";
import PillTabBar from "./PillTabBar";
import { TABS } from "./tabs";

const Tabs = createBottomTabNavigator();
const OPTIONS = { headerShown: false, lazy: false };
const NAMES = Object.keys(TABS);
const BETWEEN_TABS_MS = 80;

const tabBar = (props) => <PillTabBar {...props} />;
const tabLayout = (props) => (
  <DrawnAhead delay={(NAMES.indexOf(props.route.name) + 1) * BETWEEN_TABS_MS}>
    {screenLayout(props)}
  </DrawnAhead>
);

export default function MainTabs() {
  const client = useQueryClient();
  // She can reach a tab before it has caught up with a write, or after the business day has turned.
  const listeners = { state: () => rereadNear(client, { cancelRefetch: false }) };
  return (
    <Tabs.Navigator
      tabBar={tabBar}
      screenOptions={OPTIONS}
      screenLayout={tabLayout}
      screenListeners={listeners}
    >
      {NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} component={TABS[name].screen} />
      ))}
    </Tabs.Navigator>
  );
}
