export default function shopSteps(app) {
  const { t } = app;
  return {
    async setUpShop(rate = 3000, name = "Club Ran") {
      await app.fill({ [t("shop.name")]: name, [t("shop.rate.hour")]: rate });
      await app.save();
    },
  };
}
