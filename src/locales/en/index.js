import common from "./common.js";
import customers from "./customers.js";
import errors from "./errors.js";
import pay from "./pay.js";
import settings from "./settings.js";
import shop from "./shop.js";
import today from "./today.js";

export default { ...common, ...customers, ...errors, ...pay, ...settings, ...shop, ...today };
