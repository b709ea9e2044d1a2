import { expect } from "@playwright/test";

/** The rules' steps start and end on a shop's page, or on first run. None of them saves the shop. */
export default function shopSteps(app) {
  const { t } = app;

  /** On first run the rules are behind a button until she asks for them. */
  async function showRules() {
    const more = app.button(t("shop.moreRules"));
    await expect(more.or(app.button(t("rules.add")))).toBeVisible();
    if (await more.isVisible()) await more.click();
  }

  const rowNamed = (title) =>
    app.row(title).filter({ has: app.page.getByText(title, { exact: true }) });

  return {
    async setUpShop(rate = 3000, name = "Club Ran") {
      await app.fill({ [t("shop.name")]: name, [t("shop.rate.hour")]: rate });
      await app.save();
    },

    async openShop(name = "Club Ran") {
      await app.tab("Settings");
      await app.row(name).click();
    },

    /** A row of the rule sheet, or of "Add a rule", by its whole title. */
    rule: rowNamed,

    /** In a rule's form: fills `values`, runs `more` and taps Done. */
    async finishRule(values = {}, more = undefined) {
      const done = app.button(t("common.done"));
      await expect(done).toBeVisible();
      await app.fill(values);
      await more?.();
      await done.click();
      await expect(done).toHaveCount(0);
    },

    /** `pick` is a key of `rules.picks`. One that asks which back takes `[pick, back's name]`. */
    async openNewRule(pick) {
      const [key, back] = [pick].flat();
      await showRules();
      await app.tap(t("rules.add"));
      await expect(app.title(t("rules.add"))).toBeVisible();
      await rowNamed(t(`rules.picks.${key}`)).click();
      if (back) await app.dialog.row(back).click();
    },

    async addRule(pick, values, more) {
      await app.openNewRule(pick);
      await app.finishRule(values, more);
    },

    async openRule(title) {
      await showRules();
      await rowNamed(title).click();
    },

    async editRule(title, values, more) {
      await app.openRule(title);
      await app.finishRule(values, more);
    },

    async removeRule(title) {
      await app.openRule(title);
      await app.tap(t("rules.remove"));
      await app.dialog.tap(t("common.delete"));
      await expect(app.button(t("common.done"))).toHaveCount(0);
    },

    /** `system` is one of the spec's four. */
    async choosePaySystem(system, values, more) {
      await app.openRule(t("rules.titles.paySystem"));
      await app.dialog.row(t(`shop.systems.${system}`)).click();
      await app.finishRule(values, more);
    },

    /** `name` is a key of `rules.withholding`. */
    chooseWithholding: (name) =>
      app.editRule(t("rules.titles.withholding"), {}, () =>
        app.choose(t(`rules.withholding.${name}`)),
      ),

    /** In a rule's form: what it goes by. `field` is a key of `rules.fields`. */
    async goBy(measure, field = "slideBy") {
      await app.row(t(`rules.fields.${field}`)).click();
      await app.dialog.choose(measure);
      await expect(app.page.getByRole("dialog")).toHaveCount(0);
    },

    /** Fills a list in a rule's form, adding rows after the first `shown`. */
    async fillRows(list, rows, shown = 1) {
      const title = t(`rules.lists.${list}`);
      for (const [index, values] of rows.entries()) {
        if (index >= shown) await app.tap(t("rules.addRow", { title }));
        await app.within(`${title} ${index + 1}`).fill(values);
      }
    },
  };
}
