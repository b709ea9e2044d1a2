import { expect } from "@playwright/test";
import { backupOf, recordsOf, workingLife } from "../../test/history.js";

const MOST = 99_999_999;

/** A half month of work in Japanese. `extreme` makes its names long and its amounts the largest. */
function tourRecords(extreme) {
  const life = workingLife({ lastDate: "2027-06-13", shiftCount: 40, customerCount: 14 });
  for (const shift of life.shifts) shift.visits.length = 4;
  life.shop.cycle = { type: "twiceMonthly", anchor: null };
  life.shop.terms.withholding = { method: "A", rateBp: 1021 };
  const regular = {
    id: "regular",
    name: "青木",
    birthday: "06-20",
    memo: "ゴルフ、北海道旅行。赤ワイン",
  };
  const [visit] = life.shifts.at(-1).visits;
  Object.assign(visit, { customerId: regular.id, designation: "main" });
  life.shifts[0].visits[0].customerId = "lapsed";
  life.customers.push(regular, { id: "lapsed", name: "石井" });
  if (extreme) {
    life.shop.name = "クラブ・グランドエンパイア銀座並木通り本店".repeat(2);
    regular.name += "ホールディングス代表取締役".repeat(2);
    visit.sales = MOST;
  }
  const entry = (kind, yen) => ({
    id: kind,
    date: "2027-06-12",
    kind,
    label: "",
    yen: extreme ? MOST : yen,
  });
  return recordsOf({
    ...life,
    entries: [entry("advance", 10_000), entry("bonus", 5000)],
    payslips: [
      { id: "may", periodStart: "2027-05-16", periodEnd: "2027-05-31", actualPaid: 301_000 },
    ],
  });
}

/** Runs in the page. The lower part of a screen is drawn after the rest, and must be looked at too. */
const settled = () =>
  new Promise((resolve) => {
    let timer;
    const observer = new MutationObserver(wait);
    function wait() {
      clearTimeout(timer);
      timer = setTimeout(() => resolve(observer.disconnect()), 300);
    }
    observer.observe(document, { subtree: true, childList: true });
    wait();
  });

/** Visits every screen and sheet, and calls `look(name)` on each. */
export async function tour(app, look, { extreme = false } = {}) {
  const { t, page } = app;
  async function at(name, landmark) {
    await expect(landmark.first()).toBeVisible();
    if (await page.getByRole("dialog").count())
      await expect(page.getByRole("dialog").getByRole("heading")).toBeInViewport();
    await page.evaluate(settled);
    await look(name);
  }
  async function peek(name, opener, landmark) {
    await opener.first().click();
    await at(name, landmark);
    await app.back();
  }
  const save = app.button(t("common.save"));

  await app.open("2027-06-14T20:00");
  await at("first-run", save);
  await app.openBackup(await backupOf(tourRecords(extreme)));
  await at("restore", app.button(t("restore.confirm")));
  await app.tap(t("restore.confirm"));
  await at("today-empty", app.button(t("today.clockIn")));

  await app.tap(t("today.clockIn"));
  await expect(app.button(t("today.clockOut"))).toBeEnabled();
  await app.setTime("2027-06-14T22:40");
  await app.addVisit({ [t("visit.sales")]: extreme ? MOST : 48_000 }, async () => {
    await page.getByRole("checkbox", { name: "青木" }).click();
    await app.tap(t("common.oneMore", { label: t("backs.drink") }));
    await at("visit", save);
  });
  await at("today", app.row("青木"));
  await peek("shift", app.row(t("today.worked")), save);
  await app.setTime("2027-06-15T01:00");
  await app.tap(t("today.clockOut"));
  await at("clock-out", app.dialog.button(t("common.save")));
  await app.save();

  await app.tab("Pay");
  const due = Number(
    (await app.group(t("pay.due")).innerText()).match(/¥([\d,]+)/)[1].replaceAll(",", ""),
  );
  await app.fill({ [t("pay.actualPaid")]: extreme ? MOST : due - 2000 });
  await at("pay", app.group(t("causes.title")));
  await peek("line", app.row(t("backs.main")), app.text(t("statement.behind")));
  await peek(
    "day",
    page.getByRole("button", { name: t("entry.kinds.bonus") }).last(),
    app.row(t("shift.title")),
  );
  await peek("add-shift", app.button(t("shift.add")), save);
  await peek("entry", app.button(t("entry.add")), save);
  await peek("compare", app.button(t("compare.open")), save);
  await peek("report", app.button(t("report.open")), app.button(t("common.copy")));
  await peek("history", app.button(t("history.title")), app.text(t("history.statuses.unchecked")));

  await app.tab("Settings");
  await at("settings", app.row(t("shop.add")));
  await peek("versions", app.row(t("versions.title")), app.text(t("versions.inForce")));
  await peek("cutoff", app.row(t("shop.cutoff")), save);
  await peek("dormant", app.row(t("settings.dormant")), save);
  await peek("backup", app.row(t("backup.title")), app.group(t("backup.code")));
  await app.row("クラブ").click();
  await app.tap(t("shop.moreRules"));
  await app.fill({ [t("shop.rate.hour")]: 3200 });
  await at("shop", save);
  await save.click();
  await at("scope", app.dialog.row(t("versions.scopes.correction")));
  await app.dialog.tap(t("common.close"));
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await app.back();
  await at("discard", app.dialog.button(t("common.discard")));
  await app.dialog.tap(t("common.discard"));
  await app.row(t("export.title")).click();
  await at("upgrade", app.dialog.text(t("pro.noStore")));
  await app.dialog.tap(t("pro.buy"));
  await peek("export", app.row(t("export.title")), app.group(t("pay.gross")));

  await app.tab("Customers");
  const regular = page.getByRole("button", { name: "青木" }).first();
  await at("customers", regular);
  await regular.click();
  await at("customer", app.button(t("draft.title")));
  await peek("customer-editor", app.button(t("common.edit")), save);
  await app.tap(t("draft.title"));
  await app.tap("ゴルフ");
  await app.fill({ [t("draft.line")]: "また飲もうね" });
  await app.tap(t("draft.improve"));
  await expect(app.field(t("draft.text"))).toHaveValue(/また飲みましょうね。/);
  await at("draft", app.field(t("draft.text")));
}
