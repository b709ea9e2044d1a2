import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER } from "../../assets/theme";
import useIsCurrent from "../../hooks/common/useIsCurrent";

// Keeping the visible position would make a search's results jump.
const FROM_THE_TOP = { disabled: true };

// By default the first screen is laid out two rows at a time.
const A_SCREENFUL = { initialDrawBatchSize: 10 };

export default function List(props) {
  const { bottom } = useSafeAreaInsets();
  // FlashList lays out its first rows without a pause, which in a hidden tab would hold up her taps.
  const isCurrent = useIsCurrent();
  const [isOpened, setOpened] = useState(isCurrent);
  if (isCurrent && !isOpened) setOpened(true);
  if (!isOpened) return null;

  return (
    <FlashList
      keyExtractor={(item) => item.key}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      drawDistance={120}
      overrideProps={A_SCREENFUL}
      maintainVisibleContentPosition={FROM_THE_TOP}
      contentContainerStyle={{ padding: GUTTER, paddingBottom: GUTTER + bottom }}
      {...props}
    />
  );
}
