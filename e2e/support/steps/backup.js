import { expect } from "@playwright/test";
import { backupOf, RECOVERY_CODE, recordsOf } from "../../../test/history.js";

export default function backupSteps(app) {
  const { page, t } = app;
  return {
    async pickBackup(bytes) {
      const chooser = page.waitForEvent("filechooser");
      await app.row(t("restore.fromFile")).click();
      await (
        await chooser
      ).setFiles({
        name: "a.paynote",
        mimeType: "application/octet-stream",
        buffer: Buffer.from(bytes),
      });
    },

    /** From the first-run screen, as far as the backup's date and counts. */
    async openBackup(bytes, code = RECOVERY_CODE) {
      await app.tap(t("restore.firstRun"));
      await app.pickBackup(bytes);
      await app.fill({ [t("backup.code")]: code });
      await app.tap(t("restore.open"));
    },

    async seed(records) {
      await app.openBackup(await backupOf(recordsOf(records)));
      await app.tap(t("restore.confirm"));
      await expect(app.button(t("today.clockIn"))).toBeVisible({ timeout: 100_000 });
    },
  };
}
