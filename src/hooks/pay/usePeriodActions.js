import { payApi } from "../../api/payApi";
import { paymentApi } from "../../api/paymentApi";
import { partFor } from "../../domain/payday/settling";
import { formatPeriod, formatYen } from "../../helpers/format";
import { toast } from "../../helpers/toast";
import { t } from "../../locales";
import useAction from "../common/useAction";

/** What she can decide about a period's pay. `onAct` runs before each, and `show` turns Pay. */
export default function usePeriodActions({ shop, period, payslip, account }, { onAct, show }) {
  const run = useAction((work) => {
    onAct();
    return work();
  });
  const change = (changes) => run(() => payApi.savePayslip(shop.id, period.start, changes));
  const assign = (parts) => run(() => paymentApi.assign(shop.id, period.start, parts));

  return {
    accept: () => change({ accepted: account.balance }),
    reopen: () => change({ accepted: null }),
    setCarry: (takesCarry) => change({ takesCarry }),
    settle: (owing) => assign(owing.map((earlier) => partFor(account, earlier, earlier.owed))),
    takeBack: (part) => assign([{ period: part.period, yen: 0 }]),
    keepHere: () =>
      change({ payments: payslip.payments.map((payment) => ({ ...payment, isEarly: true })) }),
    skip: () =>
      run(async () => {
        await payApi.savePayslip(shop.id, period.start, { skipped: true });
        show(null);
        toast(t("pay.skipped"));
      }),
    moveTo: (other) =>
      run(async () => {
        await paymentApi.moveAmount(shop.id, period.start, other.start);
        show(other.start);
        toast(t("payments.which.moved", { period: formatPeriod(other) }));
      }),
    keepAsAdvance: () =>
      run(async () => {
        await paymentApi.keepAsAdvance(shop.id, period.start);
        toast(t("payments.which.logged", { amount: formatYen(account.received) }));
      }),
  };
}
