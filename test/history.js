import { EARLIEST_DATE } from "../src/constants/limits.js";
import { sealBackup } from "../src/domain/backup/envelope.js";
import { payloadWriter } from "../src/domain/backup/payload.js";
import { RECORDS } from "../src/domain/backup/records.js";
import { codeOf } from "../src/domain/backup/recoveryCode.js";
import { FORMAT } from "../src/domain/backup/upgrades.js";
import { addDays, addMinutes } from "../src/domain/calendar/index.js";
import { nodeCipher } from "./nodeCipher.js";
import { randomShift, randomTerms } from "./periods.js";
import { seeded } from "./random.js";
import { shopInput } from "./shops.js";

// Records go into the app as she would bring them: in a backup file. So the release build needs
// no way in for tests.

const KEY = Uint8Array.from({ length: 16 }, (_, index) => index + 1);
export const RECOVERY_CODE = codeOf(KEY);

const FAMILY_NAMES = [
  "佐藤",
  "鈴木",
  "高橋",
  "田中",
  "伊藤",
  "渡辺",
  "山本",
  "中村",
  "小林",
  "加藤",
];
const MEMOS = ["ゴルフ好き、ワインは赤", "大阪出張が多い。猫を飼っている", "日本酒、サウナ", ""];

const stamped = (record, at) => ({ ...record, createdAt: at, updatedAt: at });

/** The tables of a backup, from a shop and shifts in the pay engine's shape. */
export function recordsOf({
  shop,
  shifts = [],
  entries = [],
  customers = [],
  payslips = [],
  drafts = [],
}) {
  const { cutoffMinutes, ...version } = shopInput(shop);
  const at = "2017-01-01T12:00+09:00";
  const ofShop = (record) => stamped({ shopId: "shop", ...record }, at);
  const blankVisit = {
    customerId: null,
    designation: "none",
    douhan: false,
    drinks: 0,
    sales: 0,
    items: [],
    note: "",
  };
  const blankShift = {
    shopId: "shop",
    breakMinutes: 0,
    standbyMinutes: 0,
    standbySince: null,
    rate: null,
    uses: [],
  };
  const blankPayslip = {
    repays: [],
    accepted: null,
    skipped: false,
    takesCarry: true,
    actualWithheld: null,
    figures: {},
    extraLines: [],
  };
  return {
    settings: [],
    shops: [stamped({ id: "shop", cutoffMinutes, payslipLabels: [] }, at)],
    termsVersions: [ofShop({ id: "terms", startsOn: EARLIEST_DATE, ...version })],
    customers: customers.map((each) =>
      stamped(
        { reading: "", draftsUseReading: false, birthday: null, memo: "", deleted: false, ...each },
        at,
      ),
    ),
    shifts: shifts.map(({ visits, ...shift }) => stamped({ ...blankShift, ...shift }, shift.start)),
    visits: shifts.flatMap(({ id, start, visits = [] }) =>
      visits.map((visit, index) =>
        stamped({ ...blankVisit, shiftId: id, at: addMinutes(start, index * 15), ...visit }, start),
      ),
    ),
    entries: entries.map(ofShop),
    payslips: payslips.map(({ actualPaid = null, ...each }) =>
      ofShop({
        ...blankPayslip,
        payments: actualPaid === null ? [] : [{ date: null, yen: actualPaid }],
        ...each,
      }),
    ),
    drafts: drafts.map((each) => stamped(each, at)),
  };
}

/** `shiftCount` nights up to `lastDate`, five in every six, with ten visits each. */
export function workingLife({ lastDate, shiftCount, customerCount, cycle, seed = 1 }) {
  const random = seeded(seed);
  const customers = Array.from({ length: customerCount }, (_, index) => ({
    id: random.id(),
    name: `${random.pick(FAMILY_NAMES)} ${index + 1}`,
    birthday: addDays("2000-01-01", random.int(0, 365)).slice(5),
    memo: random.pick(MEMOS),
  }));
  // The latest nights are the same however many come before, so sizes can be compared.
  const shifts = Array.from({ length: shiftCount }, (_, ago) => {
    const shift = randomShift(
      seeded(seed * 10_000 + ago),
      addDays(lastDate, -ago - Math.floor(ago / 5)),
      10,
    );
    for (const visit of shift.visits) visit.customerId = random.pick(customers).id;
    return shift;
  }).reverse();
  const terms = randomTerms(seeded(seed), "slide");
  Object.assign(terms.time, {
    paidBy: "hour",
    baseRate: 3000,
    slideBy: "sales",
    slideFrom: "thisPeriod",
  });
  terms.time.tiers = [1, 2, 4, 8].map((step) => ({
    min: step * 1_000_000,
    rate: 3000 + step * 500,
  }));
  return {
    shop: { name: "クラブ 蘭", paySystem: "slide", terms, ...(cycle && { cycle }) },
    shifts,
    customers,
  };
}

export function backupOf(records, format = FORMAT) {
  const writer = payloadWriter("2027-06-01T12:00+09:00");
  for (const table of Object.keys(RECORDS)) {
    for (let start = 0; start < records[table].length; start += 250) {
      writer.add(table, records[table].slice(start, start + 250));
    }
  }
  return sealBackup(writer.finish(), KEY, nodeCipher, format);
}
