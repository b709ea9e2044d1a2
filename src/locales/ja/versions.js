export default {
  versions: {
    title: "給料条件の履歴",
    hint: "各期間は、その時の条件で計算します。昇給は、適用中の条件を編集して追加します。",
    inForce: "適用中",
    editing: "編集中の条件：{{span}}",
    fromWhen: "いつから変えますか？",
    scopes: {
      thisPeriod: "今の期間から",
      nextPeriod: "次の期間から",
      correction: "入力ミスを直す",
    },
    scopeHints: {
      thisPeriod: "これまでの明細は変わりません。",
      nextPeriod: "今の期間までの明細は変わりません。",
      correction: "この条件の明細をすべて計算し直します。",
    },
    cycleWaits: "新しい締めは、入力済みの明細のあと、{{date}}から始まります。",
    unpriced: "この期間の記録で使っている「{{items}}」が計算されなくなります。",
    delete: "この条件を削除",
    deleteTitle: "この条件を削除しますか？",
    deleteMessage: "この期間は、ひとつ前の条件で計算し直します。",
  },
  errors: {
    payslipsFixPeriods:
      "もらった額を入力済みの期間の日付が変わってしまいます。あとの期間から変更してください。",
  },
};
