export default {
  statement: {
    lines: {
      time: "時給",
      dayPay: "日給",
      standby: "待機分",
      split: "売上の歩合",
      commission: "超過分の歩合",
      withholding: "源泉（目安）",
      ownPrices: "{{times}}（金額の違う日を含む）",
      outdone: "{{amount}}ですが、高いほうだけ支給",
    },
    slide: {
      title: "スライド後の金額",
      thisPeriod: "{{name}} {{measure}}",
      lastPeriod: "前の期間の{{name}} {{measure}}",
      base: "最初の段階の手前",
      tier: "{{min}}以上の段階",
    },
    howWorkedOut: "計算の内訳",
    behind: "もとになった記録",
    lineGone: "この項目は明細からなくなりました",
    roundedOff: "{{unit}}分単位の切り捨てで、{{time}}（{{amount}}相当）が入っていません。",
  },
  tiers: {
    title: "次の段階まで",
    slide: "あと{{gap}}で{{rate}}にアップ",
    share: "あと{{gap}}で歩合{{rate}}",
    back: "{{name}}あと{{gap}}で1本{{rate}}",
    adds: "届くと、今の期間の総支給額が{{amount}}増えます。",
    nextPeriod: "届くと、次の期間の金額が上がります。",
  },
};
