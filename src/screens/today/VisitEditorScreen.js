import { useTranslation } from "react-i18next";
import Loaded from "../../components/common/Loaded";
import Screen from "../../components/common/Screen";
import VisitForm from "../../components/today/VisitForm";
import { useVisitForEditor } from "../../hooks/today/useVisitEditor";

export default function VisitEditorScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <Screen title={t(params.visitId ? "visit.edit" : "visit.add")}>
      <Loaded query={useVisitForEditor(params)}>{(visit) => <VisitForm visit={visit} />}</Loaded>
    </Screen>
  );
}
