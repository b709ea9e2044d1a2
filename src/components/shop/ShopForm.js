import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { formatSpan } from "../../helpers/format";
import { versionEndAt } from "../../domain/shop/versions";
import useShopEditor from "../../hooks/shop/useShopEditor";
import EditorBody from "../common/EditorBody";
import Notice from "../common/Notice";
import BacksCard from "./BacksCard";
import DeductionsCard from "./DeductionsCard";
import MoreRulesCard from "./MoreRulesCard";
import PaySystemCard from "./PaySystemCard";
import PeriodCard from "./PeriodCard";
import SampleNight from "./SampleNight";
import ScopeSheet from "./ScopeSheet";
import StartingPoints from "./StartingPoints";
import WithholdingCard from "./WithholdingCard";

function Cards({ isNew }) {
  // The cards below the fold are drawn after her tap has been answered.
  const isWhole = useDeferredValue(true, false);
  return (
    <>
      <PaySystemCard />
      {isNew && <StartingPoints />}

      {isWhole && (
        <>
          <BacksCard />
          <DeductionsCard />
          <PeriodCard />
          <WithholdingCard />
          <MoreRulesCard />
        </>
      )}
    </>
  );
}

export default function ShopForm({ shop, startsOn, intro }) {
  const { t } = useTranslation();
  const editor = useShopEditor(shop, startsOn);
  const { version, scopeQuestion } = editor;

  return (
    <EditorBody editor={editor} summary={<SampleNight />}>
      {intro}
      {shop?.versions.length > 1 && (
        <Notice
          text={t("versions.editing", {
            span: formatSpan(version.startsOn, versionEndAt(shop.versions, version.startsOn)),
          })}
        />
      )}
      <Cards isNew={!shop} />
      {scopeQuestion && <ScopeSheet {...scopeQuestion} />}
    </EditorBody>
  );
}
