import { expect, test } from "./support/test.js";

test.beforeEach(async ({ app }) => {
  await app.open("2027-07-05T12:00");
  await app.setUpShop();
});

async function addCustomer(app, fields) {
  await app.tab("Customers");
  await app.tap("Add customer");
  await app.fill(fields);
  await app.save();
}

test("a customer's main designation comes with a pick or the whole name, and goes when she types another name", async ({
  app,
}) => {
  const chosen = app.page
    .getByRole("radiogroup", { name: "Designation" })
    .getByRole("radio", { checked: true });
  await app.addVisit({ Customer: "Tanaka" }, () => app.choose("Main"));

  await app.tap("Add visit");
  await app.fill({ Customer: "tana" });
  await app.toggle("Tanaka");
  await expect(chosen).toHaveText("Main");
  await app.fill({ Customer: "Suzuki" });
  await expect(chosen).toHaveText("No designation");
  await app.fill({ Customer: "tanaka" });
  await expect(chosen).toHaveText("Main");
});

test("a customer is added, found, and deleted with the visit kept", async ({ app }) => {
  await addCustomer(app, {
    "Name or nickname": "タナカ",
    "Birthday month": "７",
    "Birthday day": 9,
    Memo: "Golf",
  });
  await expect(app.text("9 Jul · in 4 days")).toBeVisible();
  await app.tab("Today");
  await app.addVisit({ Customer: "たな", Sales: 20_000 }, () => app.toggle("タナカ"));

  await app.tab("Customers");
  await app.fill({ "Search names and memos": "%" });
  await expect(app.text("No one matches")).toBeVisible();
  await app.fill({ "Search names and memos": "ＧＯＬＦ" });
  await app.row("タ タナカ").click();
  await app.tap("Delete");
  await app.dialog.tap("Delete");
  await app.tab("Today");
  await expect(app.row("Deleted customer")).toContainText("¥20,000");
});

test("a draft holds only the memo phrases she picks, and each template keeps her edits", async ({
  app,
  page,
}) => {
  await addCustomer(app, { "Name or nickname": "Ken", Memo: "golf, stingy" });
  await app.row("K Ken").click();
  await app.tap("Draft message");
  for (const phrase of ["stingy", "golf", "stingy"]) await app.toggle(phrase);
  await app.choose("Birthday");
  await expect(app.field("Draft")).toHaveValue(/^Happy birthday, Ken!/);
  await app.choose("Thanks");
  await app.tap("Copy");
  await expect(app.text("Copied")).toBeVisible();
  expect(await app.clipboard()).toMatch(
    /^Hi Ken,\n.*\nI really enjoyed hearing about golf\.\n[^\n]*$/,
  );

  const requests = [];
  page.on("request", (request) => request.method() === "POST" && requests.push(request));
  await app.fill({ "Your line": "thx for the wine." });
  await app.tap("Improve");
  await expect(app.dialog.button("Buy")).toBeVisible();
  expect(requests).toEqual([]);
  await app.dialog.tap("Buy");
  await expect(app.field("Draft")).toHaveValue(/golf\.\nThank you for the wine\.\n/);
  expect(requests.map((request) => request.postData())).toEqual(['{"line":"thx for the wine."}']);
  expect(Object.keys(await requests[0].allHeaders())).not.toContain("cookie");
});

test("a shift moves to another shop, and a lapse and a renewal lose nothing", async ({ app }) => {
  async function switchShop(from, to) {
    await app.tap(`Change shop: ${from}`);
    await app.dialog.row(to).click();
  }
  await app.setPro(true);
  await app.tab("Settings");
  await app.row("Add shop").click();
  await app.editRule("Cutoff time", { "Cutoff time": "03:00" });
  await app.setUpShop(4000, "Bar Yuri");

  await app.tab("Pay");
  await switchShop("Bar Yuri", "Club Ran");
  await app.tap("Previous period");
  await app.addShift("2027-06-30", "04:00", "08:00");
  await app.expectRows({ Gross: 12_000 });
  await app.openNight("2027-06-30");
  await app.tap("Move to another day or shop");
  await app.choose("Bar Yuri");
  await expect(app.text("At that shop, this counts as Thu 1 Jul.")).toBeVisible();
  await app.save();
  await app.choose("Statement");
  await expect(app.text("Nothing logged in this period")).toBeVisible();

  await app.setPro(false);
  await expect(app.text("this shop is read-only")).toBeVisible();
  await expect(app.button("Clock in")).toBeDisabled();
  await app.tap("Use this shop instead");
  await expect(app.button("Clock in")).toBeEnabled();

  await app.setPro(true);
  await app.tab("Pay");
  await switchShop("Club Ran", "Bar Yuri");
  await app.expectRows({ Gross: 16_000 });
});

test("the language switches at once, and stays after a reload", async ({ app, page }) => {
  await app.tab("Settings");
  await app.choose("日本語");
  await expect(app.title("設定")).toBeVisible();
  await page.getByRole("tab", { name: "今日" }).click();
  await expect(app.text("7月5日(月)の営業日")).toBeVisible();
  await page.reload();
  await expect(app.button("出勤する")).toBeVisible();
});
