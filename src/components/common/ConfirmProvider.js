import { useState } from "react";
import { useSelector } from "react-redux";
import { ConfirmContext } from "../../hooks/common/useConfirm";
import Question from "./Question";

export default function ConfirmProvider({ children }) {
  const [open, setOpen] = useState(null);
  // A modal would stand over the lock.
  const isLocked = useSelector((state) => state.privacy.isLocked);

  const confirm = (question) =>
    new Promise((resolve) =>
      setOpen((earlier) => {
        // A second question counts as a no to the first, whose asker would otherwise wait for ever.
        earlier?.resolve(false);
        return { question, resolve };
      }),
    );

  function answer(value) {
    setOpen(null);
    open?.resolve(value);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && !isLocked && <Question {...open.question} onAnswer={answer} />}
    </ConfirmContext>
  );
}
