import ShopEditor from "../../screens/shop/ShopEditorScreen";
import Versions from "../../screens/shop/VersionsScreen";

export const RULE_SCREENS = {};

export default { ShopEditor, Versions };
