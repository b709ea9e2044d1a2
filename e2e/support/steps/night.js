import { expect } from "@playwright/test";
import dayjs from "dayjs";
import "dayjs/locale/ja.js";

const DAY_MS = 86_400_000;

export default function nightSteps(app) {
  const { t, page } = app;
  const moveClock = (by) =>
    page.evaluate((ms) => (localStorage.clockOffset = Number(localStorage.clockOffset) + ms), by);
  const dayName = (date) =>
    dayjs(date)
      .locale(t("app.name") === "Pay Note" ? "en" : "ja")
      .format(t("formats.day"));

  return {
    /** A day of the calendar on Pay. */
    day: (date) => app.within(t("calendar.title")).row(dayName(date)),

    /** From Pay, with that date's period showing. */
    async openNight(date) {
      await app.showCalendar();
      await app.day(date).click();
    },

    /**
     * From Pay. `more` fills in the rest of the night. A shift that hasn't ended would only be a
     * plan, so that one is saved as if afterwards.
     */
    async addShift(date, start, end, more) {
      await app.tap(t("shift.add"));
      await app.fill({
        [t("shift.businessDay")]: date,
        [t("shift.start")]: start,
        [t("shift.end")]: end,
      });
      for (const fee of await page
        .getByRole("checkbox", { checked: true })
        .all()
        .then((all) => all.reverse())) {
        await fee.click();
      }
      await more?.();
      const afterwards = Date.parse(`${date}T12:00+09:00`) + DAY_MS;
      const ahead = Math.max(0, afterwards - (await page.evaluate(() => Date.now())));
      await app.withClockAhead(ahead, () => app.save());
    },

    async withClockAhead(ms, work) {
      if (ms === 0) return work();
      await moveClock(ms);
      await work();
      await moveClock(-ms);
      await page.evaluate(() =>
        document.dispatchEvent(new Event("visibilitychange", { bubbles: true })),
      );
    },

    /** From Pay. */
    async addEntry(kind, yen, date) {
      await app.tap(t("entry.add"));
      await app.choose(t(`entry.kinds.${kind}`));
      await app.fill({
        [t("common.amount")]: yen,
        ...(date && { [t("shift.businessDay")]: date }),
      });
      await app.save();
    },

    /** On a night's screen: one of the shop's fines, by its name. */
    async addFine(label, minutes, yen) {
      await app.tap(label);
      const name = t("entry.named", { kind: t("entry.kinds.fine"), label });
      const fine = page.getByRole("group", { name, exact: true }).last();
      await expect(fine).toBeVisible();
      const field = (key) => fine.getByRole("textbox", { name: t(key), exact: true });
      if (minutes) await field("entry.minutes").fill(String(minutes));
      if (yen) await field("common.amount").fill(String(yen));
    },

    showCalendar: () => page.getByRole("radio", { name: t("pay.calendar"), exact: true }).click(),
  };
}
