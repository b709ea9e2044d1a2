import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import screenLayout from "../screenLayout";
import PillTabBar from "./PillTabBar";
import { TABS } from "./tabs";

const Tabs = createBottomTabNavigator();
const OPTIONS = { headerShown: false };
const tabBar = (props) => <PillTabBar {...props} />;

export default function MainTabs() {
  return (
    <Tabs.Navigator tabBar={tabBar} screenOptions={OPTIONS} screenLayout={screenLayout}>
      {Object.entries(TABS).map(([name, { screen }]) => (
        <Tabs.Screen key={name} name={name} component={screen} />
      ))}
    </Tabs.Navigator>
  );
}
