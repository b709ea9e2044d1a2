import { sql } from "drizzle-orm";
import { newPhone } from "../../../test/phone";
import { device } from "../../../test/standIns/device";
import { takeErrors } from "../../../test/unexpected";
import { database } from "../../db/database";
import { Refusal } from "../../domain/errors";
import { traceOf } from "../../domain/errorTrace";
import { readErrorLog, reportError } from "../errorLog";
import { reportUncaught } from "../uncaught";

let logged;
beforeEach(() => {
  logged = jest
    .spyOn(console, "error")
    .mockImplementation(() => {})
    .mockClear();
  return newPhone();
});

test("a failed query is logged with its cause and place, and without its parameters", async () => {
  const secret = "Tanaka 田中\n    at Tanaka (tanaka.js:1:2)";
  const error = await database
    .write((db) => db.run(sql`insert into nowhere values (${secret}, ${987_654_321})`))
    .catch((cause) => cause);
  expect(error.message).toContain("田中");
  await reportError(error, "saveFailed");

  const [entry] = await readErrorLog();
  expect(entry).toMatch(
    /saveFailed\n\w*Error: Failed query\n {2}at [^]*Caused by Error: no such table/,
  );
  expect(entry).not.toMatch(/tanaka|田中|987654321/i);
  expect([takeErrors(), logged.mock.calls.length]).toEqual([[error], 1]);
});

test.each([
  [
    "Hermes",
    "TypeError: x\n    at save (address at /data/user/0/index.android.bundle:1:4711)",
    "save index.android.bundle:1:4711",
  ],
  ["Safari", "save@https://example.test/js/index-ab.js:12:34", "save index-ab.js:12:34"],
])("a stack from %s keeps its places", (_, stack, place) => {
  expect(traceOf({ name: "TypeError", message: "Tanaka", stack })).toBe(`TypeError\n  at ${place}`);
});

test("refusals and a full disk are expected, unless a bug caused the refusal", async () => {
  await reportError(new Refusal("shopReadOnly"), "saveFailed");
  await reportError(new Error("database or disk is full"), "saveFailed");
  expect(await readErrorLog()).toEqual([]);
  await reportError(new Refusal("backupFailed", { cause: new TypeError("x") }), "backup");
  expect([takeErrors().length, (await readErrorLog()).length]).toEqual([1, 1]);
});

test("the log keeps the newest twenty, and reporting survives a failing store", async () => {
  for (let step = 1; step <= 25; step++) reportError("Tanaka", `step${step}`);
  const log = await readErrorLog();
  expect([log.length, log[0]]).toEqual([20, expect.stringMatching(/step25\nThrown string$/)]);
  device.failWhen = () => new Error("no storage");
  await reportError(new Error("x"), "read");
  expect(takeErrors()).toHaveLength(26);
});

test("an uncaught error is in the log before React Native ends the app", async () => {
  const original = globalThis.ErrorUtils.getGlobalHandler();
  const usual = jest.fn(() => device.settings.get("errorLog"));
  globalThis.ErrorUtils.setGlobalHandler(usual);
  reportUncaught();
  await globalThis.ErrorUtils.getGlobalHandler()(new RangeError("x"), true);
  globalThis.ErrorUtils.setGlobalHandler(original);
  expect(usual).toHaveReturnedWith(expect.stringContaining("RangeError"));
  expect(takeErrors()).toHaveLength(1);
});
