import { useTranslation } from "react-i18next";
import Loaded from "../../components/common/Loaded";
import Screen from "../../components/common/Screen";
import DraftForm from "../../components/customers/DraftForm";
import { useDraftsForEditor } from "../../hooks/customers/useDraft";

export default function DraftScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <Screen title={t("draft.title")}>
      <Loaded query={useDraftsForEditor(params.customerId)}>
        {(drafts) => <DraftForm drafts={drafts} />}
      </Loaded>
    </Screen>
  );
}
