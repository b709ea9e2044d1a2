import { startTransition, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import useIsCurrent from "../../hooks/common/useIsCurrent";

/**
 * A tab is drawn before her first tap on it, `delay` ms after launch. A change of language starts
 * that again, so that it redraws only the tab that she is looking at.
 */
export default function DrawnAhead({ delay, children }) {
  const { language } = useTranslation().i18n;
  const [drawnIn, setDrawnIn] = useState(null);
  if (useIsCurrent() && drawnIn !== language) setDrawnIn(language);

  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setDrawnIn(language)), delay);
    return () => clearTimeout(timer);
  }, [language, delay]);
  return drawnIn === language && children;
}
