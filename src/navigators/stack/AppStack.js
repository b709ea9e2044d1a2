import { createNativeStackNavigator } from "@react-navigation/native-stack";
import CustomerEditor from "../../screens/customers/CustomerEditorScreen";
import Customer from "../../screens/customers/CustomerScreen";
import Draft from "../../screens/customers/DraftScreen";
import Compare from "../../screens/pay/CompareScreen";
import Day from "../../screens/pay/DayScreen";
import EntryEditor from "../../screens/pay/EntryEditorScreen";
import History from "../../screens/pay/HistoryScreen";
import Report from "../../screens/pay/ReportScreen";
import StatementLine from "../../screens/pay/StatementLineScreen";
import YearExport from "../../screens/pay/YearExportScreen";
import Backup from "../../screens/settings/BackupScreen";
import Cutoff from "../../screens/settings/CutoffScreen";
import Dormant from "../../screens/settings/DormantScreen";
import Restore from "../../screens/settings/RestoreScreen";
import FirstRun from "../../screens/shop/FirstRunScreen";
import ShopEditor from "../../screens/shop/ShopEditorScreen";
import Versions from "../../screens/shop/VersionsScreen";
import ShiftEditor from "../../screens/today/ShiftEditorScreen";
import VisitEditor from "../../screens/today/VisitEditorScreen";
import MainTabs from "../bottomtabs/MainTabs";
import { STACK_OPTIONS } from "../cover";
import screenLayout from "../screenLayout";

const Stack = createNativeStackNavigator();
const OPTIONS = { headerShown: false, ...STACK_OPTIONS };

const WITHOUT_SHOP = { FirstRun, Restore };
const WITH_SHOP = {
  Tabs: MainTabs,
  VisitEditor,
  ShiftEditor,
  EntryEditor,
  Day,
  StatementLine,
  Compare,
  Report,
  History,
  YearExport,
  Customer,
  CustomerEditor,
  Draft,
  ShopEditor,
  Versions,
  Cutoff,
  Dormant,
  Backup,
  Restore,
};

export default function AppStack({ hasShop }) {
  return (
    <Stack.Navigator screenOptions={OPTIONS} screenLayout={screenLayout}>
      {Object.entries(hasShop ? WITH_SHOP : WITHOUT_SHOP).map(([name, screen]) => (
        <Stack.Screen key={name} name={name} component={screen} />
      ))}
    </Stack.Navigator>
  );
}
