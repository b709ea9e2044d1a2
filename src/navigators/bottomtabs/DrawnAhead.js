import { startTransition, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { whenNotBusy } from "../../hooks/common/busy";
import useIsCurrent from "../../hooks/common/useIsCurrent";
import useShops from "../../hooks/shop/useShops";

/**
 * A tab is drawn before her first tap on it, `delay` ms after launch. A change of language or shop
 * starts that again, so that the tap itself redraws only the tab that she is looking at.
 */
export default function DrawnAhead({ delay, children }) {
  const subject = `${useTranslation().i18n.language} ${useShops().shop.id}`;
  const [drawnFor, setDrawnFor] = useState(null);
  if (useIsCurrent() && drawnFor !== subject) setDrawnFor(subject);

  useEffect(
    () => whenNotBusy(delay, () => startTransition(() => setDrawnFor(subject))),
    [subject, delay],
  );
  return drawnFor === subject && children;
}
