import { useTranslation } from "react-i18next";
import Loaded from "../../components/common/Loaded";
import Screen from "../../components/common/Screen";
import VisitReadOnly from "../../components/today/VisitReadOnly";
import VisitForm from "../../components/today/VisitForm";
import useShops from "../../hooks/shop/useShops";
import { useVisitForEditor } from "../../hooks/today/useVisitEditor";

export default function VisitEditorScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { isReadOnly } = useShops();
  return (
    <Screen title={t(params.visitId ? "visit.edit" : "visit.add")}>
      <Loaded query={useVisitForEditor(params)}>
        {(visit) =>
          isReadOnly(visit.shopId) ? <VisitReadOnly visit={visit} /> : <VisitForm visit={visit} />
        }
      </Loaded>
    </Screen>
  );
}
