import Mustache from "mustache";
import { i18n, t } from "../../locales";
import { formatPeriod, formatSavedAt, joinList, joinParts } from "../format";
import { pair } from "../reportWords";
import { periodTables, spanOf, summaryTable, termsTable } from "./tables";
import { PAGE, TABLE } from "./template";

/** A record of some periods as one HTML page, for the phone's PDF and the browser's print alike. */
export function documentHtml(document) {
  const { span, terms, reports, ownName, madeAt } = document;
  const shopNames = [...new Set(reports.map((report) => report.shopName))];
  const view = {
    language: i18n.language,
    title: t("document.heading"),
    about: [
      pair(t("document.shop"), joinList(shopNames)),
      ownName && pair(t("document.name"), ownName),
      pair(t("document.columns.period"), spanOf(span)),
      pair(t("document.madeAt"), formatSavedAt(madeAt)),
      t("document.about"),
    ].filter(Boolean),
    sections: [
      { heading: t("document.summary"), tables: [summaryTable(document)] },
      { heading: t("document.terms"), tables: terms.map(termsTable) },
      ...reports.map((report) => ({
        heading: joinParts([formatPeriod(report.period), report.shopName]),
        tables: periodTables(report),
      })),
    ],
  };
  return Mustache.render(PAGE, view, { table: TABLE });
}
