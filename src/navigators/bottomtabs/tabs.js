import { MoonStar, Settings, Users, Wallet } from "../../assets/icons";
import CustomersScreen from "../../screens/customers/CustomersScreen";
import PayScreen from "../../screens/pay/PayScreen";
import SettingsScreen from "../../screens/settings/SettingsScreen";
import TodayScreen from "../../screens/today/TodayScreen";

export const TABS = {
  Today: { icon: MoonStar, screen: TodayScreen },
  Pay: { icon: Wallet, screen: PayScreen },
  Customers: { icon: Users, screen: CustomersScreen },
  Settings: { icon: Settings, screen: SettingsScreen },
};
