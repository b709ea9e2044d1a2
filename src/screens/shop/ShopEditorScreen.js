import { useTranslation } from "react-i18next";
import Loaded from "../../components/common/Loaded";
import Screen from "../../components/common/Screen";
import SavedShop from "../../components/shop/SavedShop";
import ShopForm from "../../components/shop/ShopForm";
import { useShopForEditor } from "../../hooks/shop/useShopEditor";
import useShops from "../../hooks/shop/useShops";

export default function ShopEditorScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { shopId, startsOn } = params;
  const readOnly = useShops().isReadOnly(shopId);
  const titleOfSaved = readOnly ? "shop.view" : "shop.edit";
  return (
    <Screen title={t(shopId ? titleOfSaved : "shop.add")}>
      <Loaded query={useShopForEditor(shopId)}>
        {(shop) =>
          shop ? <SavedShop shop={shop} startsOn={startsOn} readOnly={readOnly} /> : <ShopForm />
        }
      </Loaded>
    </Screen>
  );
}
