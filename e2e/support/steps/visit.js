export default function visitSteps(app) {
  const { t } = app;
  return {
    async addVisit(values = {}, more = undefined) {
      await app.tap(t("visit.add"));
      await app.fill(values);
      await more?.();
      await app.save();
    },
  };
}
