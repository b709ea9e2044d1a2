import { useDispatch, useSelector } from "react-redux";
import { choosePrivacy, turnLockOn } from "../../redux/slice/privacySlice";
import { phoneLock } from "../../services/phoneLock";
import { screenGuard } from "../../services/screenGuard";
import useAction from "../common/useAction";

export default function usePrivacy() {
  const dispatch = useDispatch();
  const choices = useSelector((state) => state.privacy.choices);
  const choose = useAction((changes) => dispatch(choosePrivacy(changes)));
  const lock = useAction(() => dispatch(turnLockOn()), { failure: "lockFailed" });
  return {
    ...choices,
    canLock: phoneLock.isSupported,
    blocksScreenshots: screenGuard.blocksScreenshots(),
    choose,
    setLock: (isOn) => (isOn ? lock() : choose({ locks: false })),
  };
}
