import { expect } from "@playwright/test";
import { backupOf, RECOVERY_CODE } from "../../test/history.js";
import { MOST, tourRecords } from "./tourRecords.js";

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

async function firstRun({ app, t, at, peekSheet, save, extreme }) {
  await app.open("2027-06-14T20:00");
  await at("first-run", save);
  await app.choose(t("shop.startingPoints.kyabakura"));
  await at("starting-point", app.text(t("shop.suggested")));
  await app.setUpShop(3000, "はじめのお店");
  await app.row(t("backup.phoneOnly")).click();
  await peekSheet("code", app.row(t("backup.saveFile")), app.dialog.button(t("backup.codeSaved")));
  await app.row(t("restore.title")).click();
  await app.pickBackup(await backupOf(tourRecords(extreme)));
  await app.fill({ [t("backup.code")]: RECOVERY_CODE });
  await app.tap(t("restore.open"));
  await at("restore", app.button(t("restore.confirm")));
  await app.tap(t("restore.confirm"));
  await at("today-empty", app.row(t("today.lastNight")));
}

async function aNight({ app, t, at, peek, closeSheet, save, extreme }) {
  await app.tap(t("today.clockIn"));
  await expect(app.button(t("today.clockOut"))).toBeEnabled();
  await app.setTime("2027-06-14T22:40");
  await app.addVisit({ [t("visit.sales")]: extreme ? MOST : 48_000 }, async () => {
    await app.page.getByRole("checkbox", { name: "青木" }).click();
    await app.toggle(t("backs.douhan"));
    for (const label of [t("backs.drink"), "ボトル"]) await app.tap(t("common.oneMore", { label }));
    await app.fill({ [t("visit.priceOf", { name: "ボトル" })]: 30_000 });
    await at("visit", save);
  });
  await at("today", app.row("青木"));
  await app.tap(t("privacy.hide"));
  await at("hidden", app.button(t("privacy.show")));
  await app.tap(t("privacy.show"));
  await peek("night", app.button(t("today.edit")), save);
  await app.setTime("2027-06-15T01:00");
  await app.tap(t("today.clockOut"));
  await at("clock-out", app.title(t("today.clockedOut")));
  await app.save();
  await app.tap(t("today.clockIn"));
  await at("resume", app.dialog.button(t("today.resume")));
  await closeSheet(t("today.resume"));
  await expect(app.button(t("today.clockOut"))).toBeEnabled();
  await app.setTime("2027-06-15T11:30");
  await at("forgotten", app.button(t("today.enterEnd")));
  await app.tap(t("today.enterEnd"));
  await app.fill({ [t("shift.end")]: "01:00" });
  await app.save();
}

async function payDay({ app, t, at, peek, peekSheet, save }) {
  const pay = (yen) => app.fill({ [t("pay.actualPaid")]: yen });
  await app.tab("Pay");
  const hero = await app.group(t("pay.due")).first().innerText();
  const due = Number(hero.match(/¥([\d,]+)/)[1].replaceAll(",", ""));
  await pay(due + 3000);
  await peekSheet("assign", app.button(t("owed.assign")), save);
  await pay(due - 2000);
  await at("pay", app.group(t("causes.title")));
  await peekSheet("payment", app.button(t("payments.add")), save);
  await peek("line", app.row(t("backs.main")), app.text(t("statement.behind")));

  await app.tap(t("compare.paste"));
  await app.fill({ [t("compare.pasting.text")]: "厚生費 13,000円\n名刺代 -1,000円" });
  await at("paste", app.button(t("compare.pasting.read")));
  await app.tap(t("compare.pasting.read"));
  await at("compare", app.button(t("compare.pasting.undo")));
  await peekSheet("tie", app.button(t("compare.pasting.tie")), app.dialog.button("送り"));
  await app.save();
  await at("findings", app.group(t("compare.findings")));

  await peek("where-to-ask", app.button(t("pay.whereToAsk")), app.text(t("help.expiry")));
  await app.tap(t("report.open"));
  await at("report", app.button(t("common.copy")));
  await app.choose(t("report.lengths.full"));
  await at("full-report", app.text(t("report.footer")));
  await peek("document", app.row(t("document.title")), app.button(t("document.make")));
  await app.back();
  await peek("history", app.button(t("history.title")), app.text(t("pay.states.waiting")));
}

async function thisPeriod({ app, t, at, peek, save }) {
  await app.tap(t("pager.period.next"));
  await expect(app.field(t("pay.actualPaid"))).toHaveValue("");
  await app.fill({ [t("pay.actualPaid")]: 10_000 });
  await at("which-period", app.button(t("payments.which.advance")));
  await app.showCalendar();
  await at("calendar", app.text(t("pay.chart")));
  await peek("past-night", app.day("2027-06-12"), save);
  await peek("add-shift", app.button(t("shift.add")), save);
  await peek("entry", app.button(t("entry.add")), save);
}

async function terms({ app, t, at, peek, peekSheet, closeSheet, save }) {
  const done = app.button(t("common.done"));
  await app.openShop("クラブ");
  await at("shop", app.button(t("rules.add")));
  await peek("add-rule", app.button(t("rules.add")), app.title(t("rules.add")));
  await peekSheet(
    "pay-system",
    app.rule(t("rules.titles.paySystem")),
    app.dialog.row(t("shop.systems.split")),
  );
  await peek("slide-rule", app.rule(t("rules.titles.slide")), done);
  await peek("back-rule", app.rule(t("backs.douhan")), done);
  await peek("fine-rule", app.rule("遅刻"), done);
  await peek("pay-day-rule", app.rule(t("payDay.title")), done);

  await app.editRule(t("shop.rate.hour"), { [t("shop.rate.hour")]: 3800 });
  await app.removeRule("送り");
  await app.back();
  await at("discard", app.dialog.button(t("common.discard")));
  await closeSheet(t("common.keepEditing"));
  await save.click();
  await at("scope", app.dialog.row(t("versions.scopes.correction")));
  await app.dialog.row(t("versions.scopes.another")).click();
  await at("another-period", app.dialog.button(t("versions.startHere")));
  await app.dialog.tap(t("versions.startHere"));
  await at("review", app.dialog.button(t("versions.review.action")));
  await closeSheet(t("versions.review.action"));
  await peek("versions", app.row(t("versions.title")), app.text(t("versions.inForce")));

  await app.row("クラブ").click();
  await app.editRule(t("rules.titles.period"), {}, () => app.choose(t("shop.periods.daily")));
  await save.click();
  await app.dialog.row(t("versions.scopes.always")).click();
  await at("stranded-payslip", app.dialog.row(t("versions.payslip.clear")));
  await closeSheet();
  await app.back();
  await closeSheet(t("common.discard"));
}

async function settings({ app, t, at, peek, closeSheet, save }) {
  await at("settings", app.row(t("shop.add")));
  await peek("cutoff", app.row(t("shop.cutoff")), save);
  await peek("dormant", app.row(t("settings.dormant")), save);
  await app.row(t("export.title")).click();
  await at("upgrade", app.dialog.text(t("pro.noStore")));
  await closeSheet(t("pro.buy"));
  await at("export", app.text(t("export.payers")));
  await app.back();

  await app.row(t("backup.title")).click();
  await at("backup", app.row(t("backup.saveFile")));
  await peek("safety-copies", app.row(t("restore.title")), app.row(t("restore.putBack")));
  await app.back();
}

async function customers({ app, t, at, peek, save }) {
  await app.tab("Customers");
  const regular = app.page.getByRole("button", { name: "青木" }).first();
  await at("customers", regular);
  await regular.click();
  await at("customer", app.button(t("draft.title")));
  await peek("customer-editor", app.button(t("common.edit")), save);
  await app.tap(t("draft.title"));
  await app.toggle("ゴルフ");
  await app.fill({ [t("draft.line")]: "また飲もうね" });
  await app.tap(t("draft.improve"));
  await expect(app.field(t("draft.text"))).toHaveValue(/また飲みましょうね。/);
  await at("draft", app.field(t("draft.text")));
  await app.back();
  await app.back();
}

async function afterALapse({ app, t, at, peek }) {
  await app.tab("Settings");
  await app.row(t("shop.add")).click();
  await app.setUpShop(2000, "バー 百合");
  await app.setTime("2027-07-20T12:00");
  await app.setPro(false);
  await at("read-only-today", app.button(t("backup.saveFile")));
  await app.tap(t("pro.keepThisShop"));
  await app.tap(t("shop.switch", { name: "バー 百合" }));
  await at("shops", app.dialog.row("クラブ"));
  await app.dialog.row("クラブ").click();
  await app.tab("Pay");
  await app.tap(t("history.title"));
  await app.page
    .getByRole("button", { name: t("pay.states.short") })
    .last()
    .click();
  await peek("read-only-compare", app.button(t("compare.open")), app.title(t("compare.open")));
  await app.showCalendar();
  await peek("read-only-night", app.day("2027-05-02"), app.group(t("night.gross")));
  await app.openShop("クラブ");
  await at("read-only-shop", app.title(t("shop.view")));
}

/** Visits every screen and sheet, and calls `look(name)` on each. */
export async function tour(app, look, { extreme = false } = {}) {
  const { t, page } = app;
  const dialog = page.getByRole("dialog");
  async function at(name, landmark) {
    await expect(landmark.first(), name).toBeVisible();
    await page.evaluate(settled);
    if (await dialog.count()) await expect(dialog.getByRole("heading").first()).toBeInViewport();
    await look(name);
  }
  async function closeSheet(button = t("common.close")) {
    await app.dialog.tap(button);
    await expect(dialog).toHaveCount(0);
  }
  const peekThen = (leave) => async (name, opener, landmark) => {
    await opener.first().click();
    await at(name, landmark);
    await leave();
  };
  const guide = {
    ...{ app, t, at, closeSheet, extreme },
    peek: peekThen(app.back),
    peekSheet: peekThen(closeSheet),
    save: app.button(t("common.save")),
  };
  for (const part of [
    firstRun,
    aNight,
    payDay,
    thisPeriod,
    terms,
    settings,
    customers,
    afterALapse,
  ])
    await part(guide);
}
