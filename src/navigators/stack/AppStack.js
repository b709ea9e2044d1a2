import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { voidSecondTap } from "../../hooks/common/doubleTap";
import FirstRun from "../../screens/shop/FirstRunScreen";
import MainTabs from "../bottomtabs/MainTabs";
import { STACK_OPTIONS } from "../cover";
import screenLayout from "../screenLayout";
import customerScreens from "./customerScreens";
import nightScreens from "./nightScreens";
import payScreens from "./payScreens";
import payslipScreens from "./payslipScreens";
import recordScreens from "./recordScreens";
import settingsScreens from "./settingsScreens";
import shopScreens, { RULE_SCREENS } from "./shopScreens";

const Stack = createNativeStackNavigator();
const OPTIONS = { headerShown: false, ...STACK_OPTIONS };
const LISTENERS = { focus: voidSecondTap };

const WITHOUT_SHOP = { FirstRun, ...RULE_SCREENS, Restore: settingsScreens.Restore };
const WITH_SHOP = {
  Tabs: MainTabs,
  ...nightScreens,
  ...payScreens,
  ...payslipScreens,
  ...recordScreens,
  ...customerScreens,
  ...shopScreens,
  ...settingsScreens,
};

export default function AppStack({ hasShop }) {
  return (
    <Stack.Navigator
      screenOptions={OPTIONS}
      screenLayout={screenLayout}
      screenListeners={LISTENERS}
    >
      {Object.entries(hasShop ? WITH_SHOP : WITHOUT_SHOP).map(([name, screen]) => (
        <Stack.Screen key={name} name={name} component={screen} />
      ))}
    </Stack.Navigator>
  );
}
