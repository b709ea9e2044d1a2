import { useTranslation } from "react-i18next";
import Loaded from "../../components/common/Loaded";
import Screen from "../../components/common/Screen";
import DocumentForm from "../../components/record/DocumentForm";
import useDocument from "../../hooks/record/useDocument";

export default function DocumentScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { query, ...document } = useDocument(params);
  return (
    <Screen title={t("document.title")}>
      <Loaded query={query}>
        {(outline) => <DocumentForm outline={outline} document={document} />}
      </Loaded>
    </Screen>
  );
}
