import { payApi } from "../../api/payApi";
import { paymentApi } from "../../api/paymentApi";
import { settling } from "../../domain/payday/settling";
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
  const assign = (...args) => run(() => paymentApi.assign(shop.id, period.start, ...args));
  const movingBy = (move) => (other) =>
    run(async () => {
      await move(shop.id, period.start, other.start);
      show(other.start);
      toast(t("payments.which.moved", { period: formatPeriod(other) }));
    });

  return {
    accept: () => change({ accepted: account.balance }),
    reopen: () => change({ accepted: null }),
    setCarry: (takesCarry) => change({ takesCarry }),
    settle(earlier) {
      const { parts, accepted } = settling(account, earlier);
      return assign(parts, { accepted });
    },
    shareOut: () => run(() => paymentApi.shareOut(shop.id, period.start)),
    takeBack: (part) => assign([{ period: part.period, yen: 0 }]),
    keepHere: () =>
      change({ payments: payslip.payments.map((payment) => ({ ...payment, isEarly: true })) }),
    skip: () =>
      run(async () => {
        await payApi.savePayslip(shop.id, period.start, { skipped: true });
        show(null);
        toast(t("pay.skipped"));
      }),
    moveTo: movingBy(paymentApi.moveAmount),
    makeUp: movingBy(paymentApi.moveAsMakeUp),
    keepAsAdvance: () =>
      run(async () => {
        await paymentApi.keepAsAdvance(shop.id, period.start);
        toast(t("payments.which.logged", { amount: formatYen(account.received) }));
      }),
  };
}
