import { expect } from "@playwright/test";

export default function visitSteps(app) {
  const { t } = app;
  return {
    /** Saves the visit on screen, giving `answers` to its questions by their buttons' words. */
    async saveVisit(...answers) {
      await app.tap(t("common.save"));
      for (const answer of answers) await app.dialog.tap(answer);
      await expect(app.field(t("visit.customer"))).toHaveCount(0);
    },

    /** Fills `values` by their labels, does `more`, and saves. */
    async addVisit(values = {}, more = undefined, ...answers) {
      await app.tap(t("visit.add"));
      await app.fill(values);
      await more?.();
      await app.saveVisit(...answers);
    },

    /** In the visit editor, puts the visit on the night of `date`. */
    async moveVisitTo(date) {
      await app.page.getByRole("button", { expanded: false }).click();
      await app.page.getByLabel(t("visit.otherNight")).fill(date);
    },
  };
}
