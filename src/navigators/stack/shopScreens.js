import ShopEditor from "../../screens/shop/ShopEditorScreen";
import Versions from "../../screens/shop/VersionsScreen";

export default { ShopEditor, Versions };
