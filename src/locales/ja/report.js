export default {
  report: {
    open: "お店に見せる",
    hint: "お客様の名前やメモは入りません。",
    heading: "【{{title}}】",
    mark: "（{{text}}）",
    statement: "自分の記録での計算",
    differences: "お店の明細との比較",
    differs: "{{title}}：記録 {{mine}}／明細 {{theirs}}（{{difference}}）",
    onlyOnPayslip: "明細にだけある項目：{{label}} {{amount}}",
    enteredLate: "後日入力",
    changedLate: "後日修正",
    lateVisits: "来店{{count}}組は後日入力・修正",
    footer: "自分の記録から計算したものです。税額は目安です。",
  },
};
