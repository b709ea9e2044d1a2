export default {
  versions: {
    title: "給料条件の履歴",
    hint: "各期間は、その時の条件で計算します。昇給は、適用中の条件を編集して追加します。",
    inForce: "適用中",
    waiting: "{{date}}からの変更（入力済み）",
    openWaiting: "その条件を開く",
    first: "最初の条件",
    changes: {
      added: "{{title}}を追加：{{now}}",
      removed: "{{title}}を削除",
      renamed: "{{old}} → {{title}}",
      changed: "{{title}}：{{was}} → {{now}}",
      none: "ひとつ前の条件と同じです",
    },
    questions: {
      scope: "いつから変えますか？",
      start: "この変更はいつからですか？",
      payslip: "この明細はどうしますか？",
    },
    scopes: {
      thisPeriod: "今の期間から",
      nextPeriod: "次の期間から",
      correction: "入力ミスを直す",
      always: "最初からこの条件だった",
      another: "ほかの期間から",
    },
    scopeHints: {
      thisPeriod: "これまでの計算は変わりません。",
      nextPeriod: "今の期間までの計算は変わりません。",
      correction: "この条件の期間をすべて計算し直します。",
      always: "前の条件の期間も計算し直します。",
      another: "過去の期間も、先の期間も選べます。",
    },
    cycleReaches: "締め日は、前の条件の期間も直します（{{span}}）。",
    pickPeriod: "新しい条件が始まる期間を選んでください。",
    startHere: "この期間から変える",
    start: {
      why: "{{date}}からの変更が、{{period}}の期間の途中になります。",
      earlier: "この期間のはじめから変更します。",
      later: "その次の期間から変更します。",
    },
    payslip: {
      why: "{{what}}を入力した{{period}}は、締めの期間ではなくなります。",
      figures: "明細の数字",
      keep: "この期間は残す",
      keepHint: "この期間まではそのままで、新しい締めは{{date}}から始まります。",
      move: "{{period}}に移す",
      joins: "先に移した分と合計されます。明細の時給と、片方にしかない明細の数字は消えます。",
      clear: "消す",
      clearHint: "もらった額と明細の数字を消します。出勤の記録は残ります。",
    },
    review: {
      title: "保存する前に",
      action: "条件を変更する",
      repriced: "確認済みの期間で、もらう額が変わります。",
      earlierChecked: "それより前の確認済みの{{count}}期間も計算し直します。",
      cutoff: "営業日の区切りだけは、これからの記録にすぐ適用されます。",
      replaced: "{{date}}から入力済みの変更を、次のように置き換えます。",
      outranked: "{{date}}からは、先に入力した変更がそのまま残ります。",
    },
    losses: {
      removed: "この期間の記録で使っている「{{items}}」が計算されなくなります。",
      needsPrice: "金額なしで記録した「{{items}}」は、金額を入れるまでバックがつきません。",
      needsKind:
        "記録済みの「{{items}}」のうち、種類や時刻がどの単価にも当たらない分は0円になります。",
      priceRemoved: "「{{items}}」で記録した分は、通常のバックで計算します。",
      onlyWhenUsed: "「{{items}}」は、記録した日だけ引かれるようになります。",
      ownPrices: "「{{items}}」に入力した金額は使わず、ルールの金額で計算します。",
    },
    adopted: "設定を直しました（{{span}}）。それより前の期間はそのままです。",
    delete: "この条件を削除",
    deleteTitle: "この条件を削除しますか？",
    deleteMessage:
      "{{date}}からの変更を、その後の期間も含めて取り消します。履歴であとの日付に出ている変更は残ります。",
  },
  errors: {
    termsInOtherUnit:
      "保存していません。その期間には、単位の違う条件（日給など）が入力済みです。「給料条件の履歴」から、別々に変更してください。",
    termsUnsettled:
      "選んでいる間に記録が変わったため、保存していません。もう一度保存してください。",
  },
};
