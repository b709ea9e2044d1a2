import shared from "../../../test/cases/payslips.json";
import { addShift, addShop, allRows, newPhone, refusal, setNow } from "../../../test/phone";
import { entryApi } from "../../../test/singleRecords";
import { comparePayslip } from "../../domain/payslip";
import { formOf, formSchema } from "../../domain/payslip/form";
import { readFor, withNewReading, withReading, withTie } from "../../domain/payslip/paste";
import { boxesOf, figuresOf, rowsOf } from "../../domain/payslip/rows";
import { findingLines } from "../../helpers/comparisonWords";
import { sideBySide } from "../../helpers/sideBySide";
import { i18n } from "../../locales";
import { payApi } from "../payApi";
import { payslipApi } from "../payslipApi";

const JUNE = "2027-06-01";
let shopId;

beforeEach(async () => {
  setNow("2027-07-05T12:00");
  await newPhone();
  shopId = await addShop({ terms: shared.terms });
  await addShift(shopId, JUNE);
});

/** Line by line as the screen drives it. */
async function open() {
  const view = await payApi.statement(shopId, JUNE);
  const boxes = boxesOf(rowsOf(view));
  const editor = { form: formOf(view, boxes), last: undefined };
  return Object.assign(editor, {
    paste(text) {
      const reading = readFor(view, boxes, text, editor.form.labels);
      editor.form = withNewReading(editor.form, boxes, editor.last, reading);
      Object.assign(editor, { text, last: reading });
    },
    tie(label, key) {
      const labels = withTie(editor.form.labels, label, key);
      const reading = readFor(view, boxes, editor.text, labels);
      editor.form = withReading({ ...editor.form, labels }, boxes, editor.last, reading);
      editor.last = reading;
    },
    async save() {
      await payslipApi.save(shopId, JUNE, formSchema(boxes, false).parse(editor.form));
      return payApi.statement(shopId, JUNE);
    },
  });
}

test.each(shared.cases)("every figure of $name has a box, and is saved", async (each) => {
  const { figures } = each.expected;
  const editor = await open();
  const before = allRows();
  editor.paste(each.text);
  expect(allRows()).toEqual(before);

  const { payslip } = await editor.save();
  expect(figuresOf(payslip)).toEqual(figures);
  expect(payslip.actualPaid).toBe(figures.paid >= 0 ? figures.paid : null);
  expect((await (await open()).save()).payslip).toEqual(payslip);
});

test("a paste keeps the amount that she entered, and a second paste corrects its own", async () => {
  const editor = await open();
  editor.paste("名刺代 500\n手取り 9,000");
  editor.paste("名刺代 300\n手取り 9,200");
  editor.paste("源泉 1,531");
  expect((await editor.save()).payslip).toMatchObject({
    actualPaid: 9200,
    actualWithheld: 1531,
    extraLines: [{ label: "名刺代", kind: "deduction", yen: 300 }],
  });

  const again = await open();
  again.paste("手取り 12,169");
  const view = await again.save();
  expect(view.payslip.actualPaid).toBe(9200);
  expect(comparePayslip(view)).toMatchObject({ paidGap: -2969, unexplained: 0 });
});

test("tied labels add up on their line and stay with the shop, but not one tied to an entry", async () => {
  const entry = { shopId, date: JUNE, label: "", yen: 1000 };
  await entryApi.save({ ...entry, id: "bonus", kind: "bonus" });
  await entryApi.save({ ...entry, id: "fine", kind: "fine", label: "遅刻" });
  const editor = await open();
  editor.paste("本指名 4,000\nA指名 2,000\n大入り 900\n遅刻 1,500\nよくわからない 700");
  editor.tie("A指名", "back:main");
  editor.tie("大入り", "entry:bonus");

  const { payslip, shop } = await editor.save();
  expect(payslip.figures).toEqual({ "back:main": 6000, "entry:bonus": 900, "entry:fine": 1500 });
  expect(payslip.extraLines).toEqual([]);
  expect(shop.payslipLabels).toEqual([{ label: "A指名", key: "back:main" }]);
});

test("a refused save keeps neither the payslip nor its labels", async () => {
  const before = allRows();
  const labels = [{ label: "", key: "gross" }];
  await expect(payslipApi.save(shopId, JUNE, { figures: { gross: 1 }, labels })).rejects.toEqual(
    refusal("required"),
  );
  expect(allRows()).toEqual(before);
});

test("the findings and the two sides are in her words", async () => {
  const editor = await open();
  editor.paste("ドリンク 2杯 600\n厚生費 4,500\n手取り 9,508");
  const view = await editor.save();
  const comparison = comparePayslip(view);
  await i18n.changeLanguage("ja");
  expect(findingLines(comparison).map((it) => [it.title, it.detail, it.amount])).toEqual([
    ["ドリンク", "杯数：自分 0杯／明細 2杯・自分 ¥0／明細 ¥600", 600],
    ["厚生費", "自分 ¥1,000／明細 ¥4,500", -3500],
    ["連動して変わる源泉など", "源泉", -61],
    ["説明のつかない差額", "", 0],
  ]);
  expect(sideBySide(view.statement, comparison).map(({ texts }) => texts)).toEqual([
    ["時給分", "5時間 × ¥3,000", "¥15,000", ""],
    ["ドリンク", "0杯", "¥0", "2杯・¥600"],
    ["総支給額", "", "¥15,000", ""],
    ["厚生費", "1回 × ¥1,000", "−¥1,000", "−¥4,500"],
    ["源泉（目安）", "¥15,000 × 10.21%", "−¥1,531", ""],
    ["差引支給額", "", "¥12,469", "¥9,508"],
  ]);
  await i18n.changeLanguage("en");
});
