export default {
  compare: {
    open: "1行ずつ比べる",
    hint: "お店の明細の数字を、わかるところだけ入力してください。",
    mine: "自分の記録：{{figure}}",
    payslip: "お店の明細",
    onPayslip: "お店の明細の{{title}}",
    matches: "一致",
    differs: "お店の明細は{{difference}}",
    countOf: "{{name}}の本数",
    rows: {
      hours: "勤務時間",
      days: "出勤日数",
      rate: "時給・日給",
      sales: "売上",
      gross: "総支給額",
      withheld: "源泉",
      advances: "日払い",
    },
    extraLines: "お店の明細にだけある項目",
    extraLine: "明細の項目{{number}}",
    addLine: "項目を追加",
    kinds: {
      deduction: "引かれもの",
      earning: "支給",
    },
    unexplained: "説明のつかない差額",
  },
};
