import { useState } from "react";
import { useTranslation } from "react-i18next";
import { STARTING_POINTS, withStartingPoint } from "../../domain/shop/startingPoints";
import useReshape from "../../hooks/shop/useReshape";
import Card from "../common/Card";
import Choice from "../common/Choice";
import Fold from "../common/Fold";

export default function StartingPoints() {
  const { t } = useTranslation();
  const reshape = useReshape();
  const [chosen, setChosen] = useState(null);

  function choose(key) {
    setChosen(key);
    reshape((form) => withStartingPoint(form, key, (item) => t(`shop.starters.${item}`)));
  }

  return (
    <Card>
      <Fold label={t("shop.startingPoint")} fields={[]}>
        <Choice
          hideLabel
          label={t("shop.startingPoint")}
          hint={t("shop.startingPointHint")}
          options={Object.keys(STARTING_POINTS)}
          labelOf={(key) => t(`shop.startingPoints.${key}`)}
          value={chosen}
          onChange={choose}
        />
      </Fold>
    </Card>
  );
}
