import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useEffect, useEffectEvent } from "react";
import { voidSecondTap } from "../../hooks/common/doubleTap";
import screenLayout from "../screenLayout";
import PillTabBar from "./PillTabBar";
import { TABS } from "./tabs";

const Tabs = createBottomTabNavigator();
const OPTIONS = { headerShown: false };
const LISTENERS = { focus: voidSecondTap };
const NAMES = Object.keys(TABS);

/** The first tab is drawn alone, and the others before she taps them. */
function Preloaded({ navigation, children }) {
  const preload = useEffectEvent(() => NAMES.slice(1).forEach((name) => navigation.preload(name)));
  useEffect(() => preload(), []);
  return children;
}

const layout = (props) => <Preloaded {...props} />;
const tabBar = (props) => <PillTabBar {...props} />;

export default function MainTabs() {
  return (
    <Tabs.Navigator
      layout={layout}
      tabBar={tabBar}
      screenOptions={OPTIONS}
      screenLayout={screenLayout}
      screenListeners={LISTENERS}
    >
      {NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} component={TABS[name].screen} />
      ))}
    </Tabs.Navigator>
  );
}
