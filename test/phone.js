import initSqlJs from "sql.js";
import { shopApi } from "../src/api/shopApi";
import { visitApi } from "../src/api/visitApi";
import { database } from "../src/db/database";
import { firstMomentFrom } from "../src/domain/calendar";
import { parseClock } from "../src/domain/input/parsers";
import { momentOnBusinessDay } from "../src/domain/shifts/times";
import { newId } from "../src/services/random";
import { shopInput } from "./shops";
import { device } from "./standIns/device";
import { shiftApi } from "./singleRecords";

let engine;

export async function switchTo(phone) {
  await database.forget();
  Object.assign(device, phone, { failWhen: null });
  await database.open();
}

/** A fresh install, or one that holds the database `file`. */
export async function newPhone(file) {
  engine ??= await initSqlJs();
  const phone = { sqlite: new engine.Database(file), settings: new Map(), secrets: new Map() };
  await switchTo(phone);
  return phone;
}

export function setNow(time) {
  jest.spyOn(Date, "now").mockReturnValue(Date.parse(`${time}+09:00`));
}

export const setPro = (active) => device.settings.set("proActive", JSON.stringify(active));

/** Every row of every table but those named, straight from SQLite. */
export function allRows(...except) {
  const [{ values }] = device.sqlite.exec("select name from sqlite_master where type = 'table'");
  const tables = values.flat().filter((name) => !except.includes(name));
  return Object.fromEntries(
    tables.map((name) => [
      name,
      device.sqlite.exec(`select * from ${name} order by 1`)[0]?.values ?? [],
    ]),
  );
}

export async function addShop(shop) {
  const id = newId();
  await shopApi.create(id, shopInput(shop));
  return id;
}

export function shiftInput(shopId, businessDate, times = "20:00-01:00", more = {}) {
  const [startClock, endClock] = times.split("-").map((text) => parseClock(text).value);
  const blank = { breakMinutes: 0, standbyMinutes: 0, rate: null, uses: [] };
  return { id: newId(), shopId, businessDate, startClock, endClock, ...blank, ...more };
}

/** Saves a shift that she has worked: as if afterwards, where the test's clock is earlier. */
export async function addShift(...args) {
  const input = shiftInput(...args);
  const { businessDate, startClock, endClock } = input;
  const { cutoffMinutes } = await shopApi.get(input.shopId);
  const start = momentOnBusinessDay(businessDate, startClock, cutoffMinutes);
  const end = endClock === null ? 0 : Date.parse(firstMomentFrom(start, endClock));
  const clock = Date.now;
  if (end > clock()) Date.now = () => end;
  await shiftApi.save(input).finally(() => (Date.now = clock));
  return input;
}

export const visitInput = (more) => ({
  id: newId(),
  customerId: null,
  customerName: "",
  designation: "main",
  douhan: false,
  drinks: 0,
  sales: 0,
  items: [],
  note: "",
  clock: 21 * 60,
  ...more,
});

export async function addVisit(place, more, answers) {
  const input = visitInput(more);
  await visitApi.save(place, input, answers);
  return input;
}

export const refusal = (code) => expect.objectContaining({ name: "Refusal", code });
