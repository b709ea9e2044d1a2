import { useState } from "react";
import { useTranslation } from "react-i18next";
import { isOffered, PICKS } from "../../domain/shop/rules/picks";
import { backName } from "../../helpers/recordWords";
import useOpenRule from "../../hooks/shop/useOpenRule";
import FigureRow from "../common/FigureRow";
import { MenuGroup } from "../common/Menu";
import Sheet from "../common/Sheet";

/** Those of `picks` that the shop could still add. One for any back first asks which. */
export default function PickGroup({ title, shop, picks }) {
  const { t } = useTranslation();
  const open = useOpenRule(shop);
  const [asking, setAsking] = useState(null);
  const offered = picks.filter((pick) => isOffered(shop, pick));
  if (offered.length === 0) return null;

  function pickBack(backId) {
    setAsking(null);
    open.pick(asking, backId);
  }

  return (
    <MenuGroup title={title}>
      {offered.map((pick) => (
        <FigureRow
          key={pick}
          title={t(`rules.picks.${pick}`)}
          details={[t(`rules.examples.${pick}`, { defaultValue: "" })]}
          onPress={() => (PICKS[pick].backs ? setAsking(pick) : open.pick(pick))}
        />
      ))}
      {asking && (
        <Sheet title={t("rules.whichBack")} onClose={() => setAsking(null)}>
          {PICKS[asking].backs(shop).map((back) => (
            <FigureRow key={back.id} title={backName(back)} onPress={() => pickBack(back.id)} />
          ))}
        </Sheet>
      )}
    </MenuGroup>
  );
}
