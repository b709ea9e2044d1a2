import { expect } from "@playwright/test";
import { createInstance } from "i18next";
import en from "../../src/locales/en/index.js";
import ja from "../../src/locales/ja/index.js";
import backupSteps from "./steps/backup.js";
import nightSteps from "./steps/night.js";
import shopSteps from "./steps/shop.js";
import visitSteps from "./steps/visit.js";

const i18n = createInstance();
await i18n.init({
  resources: { en: { translation: en }, ja: { translation: ja } },
  interpolation: { escapeValue: false },
});

const startsWith = (text) => new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&")}`);

/** Finds controls within `scope` as she would: by their role and what they say. */
function controlsIn(scope) {
  const find = (role, name) => scope.getByRole(role, { name, exact: true });
  return {
    button: (name) => find("button", name),
    field: (name) => find("textbox", name).or(find("searchbox", name)),
    group: (name) => find("group", name),
    within: (name) => controlsIn(find("group", name)),
    /** A row that opens something, by its first words. */
    row: (title) => scope.getByRole("button", { name: startsWith(title) }),
    text: (text) => scope.getByText(text).filter({ visible: true }),
    tap: (name) => find("button", name).click(),
    choose: (name) => find("radio", name).click(),
    toggle: (name) => find("checkbox", name).click(),
    async fill(values) {
      for (const [name, value] of Object.entries(values))
        await this.field(name).fill(String(value));
    },
  };
}

export function drive(page, language = "en") {
  const t = i18n.getFixedT(language);
  const app = {
    ...controlsIn(page),
    page,
    t,
    dialog: controlsIn(page.getByRole("dialog")),
    title: (name) => page.getByRole("heading", { level: 1, name, exact: true }),
    tab: (name) => page.getByRole("tab", { name: t(`tabs.${name}`) }).click(),
    back: () => app.tap(t("common.back")),

    /** Opens the app at `time` in Tokyo. The clock runs on from there. */
    async open(time = "2027-06-03T20:00") {
      await page.addInitScript(
        (start) => {
          const realNow = Date.now;
          localStorage.clockOffset ??= start - realNow();
          Date.now = () => realNow() + Number(localStorage.clockOffset);
        },
        Date.parse(`${time}+09:00`),
      );
      await page.goto("/");
    },

    /** Moves the clock, then brings the app back to the front as a phone would. */
    setTime: (time) =>
      page.evaluate(
        (target) => {
          localStorage.clockOffset = Number(localStorage.clockOffset) + target - Date.now();
          for (const value of ["hidden", "visible"]) {
            Object.defineProperty(document, "visibilityState", { value, configurable: true });
            document.dispatchEvent(new Event("visibilitychange"));
          }
        },
        Date.parse(`${time}+09:00`),
      ),

    async setPro(active) {
      await page.evaluate((value) => (localStorage.proActive = value), active);
      await page.reload();
    },

    /** Saves the editor on screen, and waits until it has closed. */
    async save() {
      await app.tap(t("common.save"));
      await expect(app.button(t("common.save"))).toHaveCount(0);
    },

    async download(start) {
      const download = page.waitForEvent("download");
      await start();
      const file = await download;
      return {
        name: file.suggestedFilename(),
        bytes: Buffer.concat(await (await file.createReadStream()).toArray()),
      };
    },

    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),

    /** Checks statement rows, given as `{ title: yen }`. */
    async expectRows(rows) {
      for (const [title, yen] of Object.entries(rows)) {
        const figure = `${yen < 0 ? "−" : ""}¥${Math.abs(yen).toLocaleString("en-US")}`;
        const row = app.within(t("pay.statement")).row(title);
        await expect(row.getByText(figure, { exact: true })).toBeVisible();
      }
    },
  };
  const steps = [backupSteps, nightSteps, shopSteps, visitSteps];
  return Object.assign(app, ...steps.map((stepsOf) => stepsOf(app)));
}

/** 20:00–01:00 on each of `days` in a month, for seeding. */
export const nights = (month, days) =>
  days.map((day) => {
    const [date, next] = [day, day + 1].map((each) => `${month}-${String(each).padStart(2, "0")}`);
    return {
      id: date,
      businessDate: date,
      start: `${date}T20:00+09:00`,
      end: `${next}T01:00+09:00`,
    };
  });

export const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);
