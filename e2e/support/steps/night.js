export default function nightSteps(app) {
  const { t } = app;
  return {
    /** From Pay. `more` fills in the rest of the editor. */
    async addShift(date, start, end, more) {
      await app.tap(t("shift.add"));
      await app.fill({
        [t("shift.businessDay")]: date,
        [t("shift.start")]: start,
        [t("shift.end")]: end,
      });
      await more?.();
      await app.save();
    },
  };
}
