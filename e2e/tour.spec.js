import { AxeBuilder } from "@axe-core/playwright";
import { BASE_URL } from "./support/browser.js";
import { expect, test } from "./support/test.js";
import { tour } from "./support/tour.js";

test.describe.configure({ timeout: 400_000 });

async function seriousViolations(page) {
  // The page has no frames, so axe needs no second page to gather its results in.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ["violations"] });
  // A disabled control is exempt from contrast, and axe can't tell that from its label.
  const { violations } = await axe.exclude('[aria-disabled="true"]').analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/class="[^"]*"/g, "")}`);
}

/** Text that leaves the screen or its control, figures cut off in a field, and controls too small for a thumb. */
function layoutFaults(fontScale) {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (each) => each.checkVisibility() && !each.closest('[aria-hidden="true"]'),
    );
  const texts = shown("[dir=auto]:not(input, textarea)").filter((each) => each.textContent);
  const sizes = texts.map((each) => [each, each.style.fontSize, getComputedStyle(each).fontSize]);
  for (const [each, , size] of sizes) {
    // The tab bar caps its own scale, as the phones' own tab bars do.
    const scale = each.closest("[role=tab]") ? Math.min(fontScale, 1.3) : fontScale;
    each.style.fontSize = `${parseFloat(size) * scale}px`;
  }

  const scrollsSideways = (each) =>
    each && (getComputedStyle(each).overflowX === "auto" || scrollsSideways(each.parentElement));
  const clipped = texts.filter((each) => {
    const box = each.getBoundingClientRect();
    const frame = (
      each.closest("button, [role=radio], [role=checkbox], [role=group]") ?? document.body
    ).getBoundingClientRect();
    const spills =
      box.left < frame.left - 1 ||
      box.right > frame.right + 1 ||
      each.scrollWidth > each.clientWidth + 1;
    return spills || (box.right > innerWidth + 1 && !scrollsSideways(each));
  });
  const small = shown("button, input, [role=radio], [role=checkbox], [role=tab]").filter((each) => {
    const { width, height } = each.getBoundingClientRect();
    return Math.min(width, height) < 43.5;
  });
  const cutOff = shown("input[inputmode=numeric]").filter(
    (each) => each.scrollWidth > each.clientWidth,
  );
  // A browser shows text that is outside a Text component, and a phone throws.
  const bare = shown("#root :is(div, button):not([dir=auto])").filter((each) =>
    [...each.childNodes].some((node) => node.nodeType === Node.TEXT_NODE && node.data !== ""),
  );
  const faults = [
    ...bare.map((each) => `bare text: ${each.textContent}`),
    ...cutOff.map((each) => `cut off: ${each.value}`),
    ...clipped.map((each) => `clipped: ${each.textContent}`),
    ...small.map((each) => `small: ${each.ariaLabel ?? each.textContent}`),
  ];
  // Axe asks less contrast of large text, so the next screen's check needs the usual sizes.
  for (const [each, own] of sizes) each.style.fontSize = own;
  return faults;
}

/** Words in Latin letters, and locale keys that were never translated. */
async function strayWords(page, language) {
  const text = await page.locator("body").ariaSnapshot();
  const said = text
    .replace(/^\s*- '?\/?\w+:?|\[[a-z=\d]+\]/gm, "")
    .replace(/Pro|CSV|PDF|https:[\w./]+|English|\.paynote|[0-9A-Z]{4}\b/g, "");
  return (
    said.match(language === "ja" ? /[A-Za-z]{2,}/g : /\b[a-z]+\.[a-z][A-Za-z.]+|undefined|NaN/g) ??
    []
  );
}

for (const [locale, colorScheme] of [
  ["ja-JP", "light"],
  ["en-GB", "dark"],
]) {
  test.describe(`${locale}, ${colorScheme}`, () => {
    test.use({ locale, colorScheme, viewport: { width: 320, height: 568 } });

    test("every screen is accessible, translated and unclipped by large text and ¥99,999,999, and only Improve leaves the app", async ({
      app,
      page,
      context,
    }) => {
      const requests = [];
      context.on("request", (request) => requests.push(request));
      const look = async (name) => {
        expect.soft(await seriousViolations(page), name).toEqual([]);
        expect.soft(await strayWords(page, locale.slice(0, 2)), name).toEqual([]);
        expect.soft(await page.evaluate(layoutFaults, 1.5), name).toEqual([]);
      };
      await tour(app, look, { extreme: true });

      const isOwnFile = (request) =>
        request.method() === "GET" &&
        request.url().startsWith(`${BASE_URL}/`) &&
        !request.url().includes("?");
      const others = requests.filter((request) => !isOwnFile(request));
      expect(others.map((request) => [request.url(), request.postDataJSON()])).toEqual([
        [`${BASE_URL}/polish`, { line: "また飲もうね" }],
      ]);
    });
  });
}

test("with only the room that a keyboard leaves, the field and Save are both in view", async ({
  app,
  page,
}) => {
  await app.open();
  await app.setUpShop();
  await app.tap("Add visit");
  await page.setViewportSize({ width: 320, height: 300 });
  for (const name of ["Customer", "Sales", "Note"]) {
    await app.field(name).focus();
    await expect(app.field(name)).toBeInViewport({ ratio: 0.9 });
    await expect(app.button("Save")).toBeInViewport({ ratio: 1 });
  }
});
