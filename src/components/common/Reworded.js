import { Fragment, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import useIsCurrent from "../../hooks/common/useIsCurrent";

/**
 * Makes `children` afresh when the language changes. The helpers that word figures read the
 * language for themselves, so React Compiler would keep what they said before.
 */
export default function Reworded({ children }) {
  const { language } = useTranslation().i18n;
  // The other tabs can wait until her tap has been answered.
  const lagging = useDeferredValue(language);
  return <Fragment key={useIsCurrent() ? language : lagging}>{children}</Fragment>;
}
