export default {
  visit: {
    add: "来店を追加",
    edit: "来店を編集",
    deleteTitle: "この来店を削除しますか？",
    customer: "お客様",
    customerPlaceholder: "名前で検索・追加",
    newCustomer: "「{{name}}」をお客様に登録します。",
    noCustomer: "名前なし",
    designation: "指名",
    designations: {
      main: "本指名",
      inStore: "場内",
      none: "フリー",
    },
    sales: "売上（小計）",
    salesHint: "ボトルも含めた、卓の小計です。",
    extraSets: "{{name}}の追加セット",
    priceOf: "{{name}}の値段（合計）",
    unknownItem: "今の条件にない項目",
    time: "時刻",
    note: "メモ",
    oneMoreDrink: "{{name}}のドリンクを1杯追加",
    opensShift: "まだ出勤していないため、この来店の時刻で出勤にします。",
  },
  errors: {
    priceNeeded: "バックの計算に使うので、値段を入力してください。",
  },
};
