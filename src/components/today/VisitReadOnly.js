import { useTranslation } from "react-i18next";
import { formatDate } from "../../helpers/format";
import useVeil from "../../hooks/common/useVeil";
import Card from "../common/Card";
import FigureRow from "../common/FigureRow";
import Notice from "../common/Notice";
import { Body } from "../common/Screen";
import { visitRowProps } from "./VisitRow";

/** In place of a form that couldn't be saved. */
export default function VisitReadOnly({ visit: { saved, customer, night } }) {
  const { t } = useTranslation();
  const veil = useVeil();
  const visit = { ...saved, customerName: customer?.name ?? null };
  return (
    <Body>
      <Notice text={t("errors.shopReadOnly")} />
      {saved && (
        <Card title={t("visit.nightOf", { date: formatDate(night.date) })}>
          <FigureRow {...visitRowProps(visit, night.terms.backs, veil)} />
        </Card>
      )}
    </Body>
  );
}
