const names = (text) => text.trim().split(/\s+/);

/** What shops call the figures that any payslip may have. */
export const FIGURE_NAMES = {
  days: names(`出勤日数 勤務日数 稼働日数 労働日数 実働日数 出勤数 出勤回数 出勤 日数
    days daysworked`),
  minutes: names(`勤務時間 稼働時間 労働時間 実働時間 就業時間 実働 総時間 時間 時間数 勤務時間数
    労働時間数 稼働時間数 総勤務時間 総労働時間 総稼働時間 hours hoursworked`),
  rate: names(`時給 決定時給 決定日給 日給 適用時給 確定時給 時給単価 rate hourlyrate dailyrate`),
  sales: names(`売上 売り上げ 売上げ 売上高 総売上 個人売上 売上小計 小計売上 sales`),
  timePay: names(`基本給 時間報酬 報酬時給 報酬日給 時給分 日給分 時間給 時給計 時給合計 基本報酬
    basepay basicpay hourlypay`),
  salesPay: names(`折半 歩合 売上バック 売上折半 歩合給 売上歩合 歩合報酬 報酬歩合 commission`),
  gross: names(`総支給額 総支給 支給合計 支給額合計 支給計 支給総額 報酬合計 報酬総額 総報酬
    gross grosspay`),
  taxable: names(`課税対象額 課税対象 課税支給額`),
  withheld: names(`源泉 源泉徴収 源泉所得税 所得税 源泉税 源泉徴収税 tax incometax withholding
    taxwithheld withholdingtax`),
  advances: names(`日払い 日払 前借り 前借 前払い 前払 前借金 前払金 advance advances`),
  paid: names(`差引支給額 差引支給 差し引き支給額 差引き支給額 差引支払額 差引総支給額 残り支給額
    残支給額 手取り 手取 振込額 振込金額 振り込み額 お振込額 お振込金額 お振込み額 お渡し
    netpay takehome takehomepay`),
};

/** The names of one back or fee, without the endings that may follow them (バック, 代, 費). */
export const BACK_NAMES = {
  main: names("本指名 本指 maindesignation"),
  inStore: names("場内 場内指名 instore instoredesignation"),
  douhan: names("同伴 accompaniedarrival"),
  drink: names("ドリンク drink drinks"),
  bottle: names("ボトル bottle bottles"),
  extension: names("延長 extension extensions"),
};

export const DEDUCTION_NAMES = {
  welfare: names("厚生 福利厚生 welfare"),
  ride: names("送り 送迎 ride ridehome"),
  hair: names("ヘアメ ヘアメイク ヘアセット ヘアメーク hair hairandmakeup hairmakeup"),
  sundries: names("雑 sundries"),
};

/** Sums of other lines. They hold a place in a run of figures, and are then left out. */
export const SUBTOTAL =
  /^(?:総?(?:控除|天引き?|引かれ(?:もの|物))額?(?:総額)?|(?:総|支給|報酬|バック|各種バック|手当|控除額?|天引き?|引かれ(?:もの|物)|その他)?(?:合計|小計|計)(?:金?額)?|合計控除額?|バック総額|(?:sub)?total(?:deductions)?)$/;

/** A table's column headings, which stand between a label and its figures. */
export const COLUMN_HEADING =
  /^(?:項目|内容|内訳|摘要|備考|品目|科目|金額|単価|数量|本数|杯数|回数|件数|円|item|amount|qty|price)$/;

export const SECTION_HEADING = /^(?:(?:支給|控除|勤怠|報酬)(?:項目|の部|内訳|明細)?|引かれもの)$/;

/** Labels of what is not money, and people's names. */
export const NOT_MONEY =
  /(?:番号|コード|ポイント|点数|[本杯回件客組]数|率|順位|期間|[給払込行締め]日|日付|氏名|名前|源氏名|店名|様|さん|ちゃん|殿|^(?:no|id|tel|pt|points?|name|date|電話|口座|普通|当座|(?:[明今昨本]日|今[夜週]|来[週月])[はがも]?))$/;

/** How the name of an amount usually ends. */
export const MONEY_ENDING =
  /(?:[代費金料税額賞給掛]|手当|バック|ボーナス|積立|保険|ペナルティー?)$/;

/** How the name of something that is taken off ends, and that of pay never does. */
export const FEE_ENDING = /(?:[^通車]代|[^通]費|罰金|積立金?|ペナルティー?)$/;
