import { languageOf } from "../languageOf.js";
import backup from "./backup.js";
import causes from "./causes.js";
import common from "./common.js";
import compare from "./compare.js";
import customers from "./customers.js";
import errors from "./errors.js";
import yearExport from "./export.js";
import night from "./night.js";
import pay from "./pay.js";
import report from "./report.js";
import settings from "./settings.js";
import shop from "./shop.js";
import statement from "./statement.js";
import versions from "./versions.js";
import visit from "./visit.js";

export default languageOf([
  backup,
  causes,
  common,
  compare,
  customers,
  errors,
  yearExport,
  night,
  pay,
  report,
  settings,
  shop,
  statement,
  versions,
  visit,
]);
