import { upTo } from "./support/driver.js";
import { expect, test } from "./support/test.js";

test("acceptance 8: a customer last seen 40 days ago is under Not seen", async ({ app }) => {
  await app.open("2027-04-24T21:00");
  await app.setUpShop();
  await app.addVisit({ Customer: "Tanaka" });
  await app.tab("Customers");
  await expect(app.row("T Tanaka")).toHaveCount(1);

  await app.setTime("2027-06-03T21:00");
  await expect(app.text("Not seen in 30 days")).toBeVisible();
  await expect(app.row("T Tanaka")).toHaveText([/Last seen 40 days ago/, /Last seen 40 days ago/]);
});

test("acceptance 10: Improve with no connection leaves the draft unchanged", async ({
  app,
  context,
}) => {
  await app.open();
  await app.seed({ customers: [{ id: "c", name: "Tanaka" }] });
  await app.setPro(true);
  await app.tab("Customers");
  await app.row("T Tanaka").click();
  await context.setOffline(true);
  await app.tap("Draft message");
  await app.fill({ Draft: "My own words", "Your line": "golf was fun" });
  await app.tap("Improve");
  await expect(app.text("Needs connection; your draft is unchanged")).toBeVisible();
  await expect(app.field("Draft")).toHaveValue("My own words");
});

test("a late reply never overwrites the draft or her next line, and a cut one says so", async ({
  app,
  page,
}) => {
  const waiting = [];
  await page.route("**/polish", (route) => waiting.push(route));
  async function improve(line) {
    await app.fill({ "Your line": line });
    await app.tap("Improve");
    await expect.poll(() => waiting.length).toBe(1);
  }
  async function reply(json) {
    const finished = page.waitForEvent("requestfinished");
    await waiting.pop().fulfill({ json });
    await finished;
  }
  await app.open();
  await app.seed({ customers: [{ id: "c", name: "Tanaka" }] });
  await app.setPro(true);
  await app.tab("Customers");
  await app.row("T Tanaka").click();
  await app.tap("Draft message");

  await improve("first");
  await app.back();
  await app.tap("Draft message");
  await app.fill({ Draft: "Rewritten" });
  await reply({ text: "First." });
  await app.back();
  await app.tap("Draft message");
  await expect(app.field("Draft")).toHaveValue("Rewritten");

  await improve("second");
  await app.fill({ Draft: "Rewritten again", "Your line": "third" });
  await reply({ text: "Second." });
  await expect(app.text("this hasn't been added")).toBeVisible();
  await expect(app.field("Draft")).toHaveValue("Rewritten again");
  await expect(app.field("Your line")).toHaveValue("third");
  await app.tap("Add to the draft");
  await expect(app.field("Draft")).toHaveValue("Rewritten again\nSecond.");

  await improve("third");
  await reply({ text: "Third, cu", cut: true });
  await expect(app.text("cut at 200 characters")).toBeVisible();
  await expect(page.getByRole("status").getByText("Third, cu")).toBeInViewport();
  await expect(app.field("Your line")).toHaveValue("third");
});

test("a search starts at its first result, and two customers of one name are told apart", async ({
  app,
  page,
}) => {
  await app.open();
  const guests = upTo(60).map((n) => ({ id: `g${n}`, name: `Guest ${n}` }));
  await app.seed({ customers: [{ id: "c", name: "田中", birthday: "01-02" }, ...guests] });
  await app.tab("Customers");
  await app.row("G Guest 60").hover();
  await page.mouse.wheel(0, 1200);
  await expect(app.row("G Guest 60")).not.toBeInViewport();
  await app.fill({ "Search names and memos": "guest" });
  await expect(app.row("G Guest 60")).toBeInViewport();

  await app.tap("Add customer");
  await app.fill({ "Name or nickname": "田中", "Reading (optional)": "たなか" });
  await app.tap("Save");
  await app.dialog.tap("Save with the same name");
  await app.fill({ "Search names and memos": "タナカ" });
  await expect(app.row("田 田中")).toHaveCount(1);

  await app.tab("Today");
  await app.addVisit({ Customer: "田中" }, async () => {
    await app.tap("Save");
    await expect(app.text("More than one customer has this name")).toBeVisible();
    await page.getByRole("checkbox", { name: "Birthday 2 Jan" }).click();
  });
  await app.tab("Customers");
  await expect(app.row("田 田中")).toContainText("No visits yet");
});
