import { themedStyles, useColors } from "../../assets/theme";
import FigureRow from "./FigureRow";

/** A list row on a card of its own, with a stripe of `stripe`'s colour at the left. */
export default function StripedRow({ stripe = "heroFrom", ...props }) {
  const styles = useStyles();
  return <FigureRow style={[styles.row, { borderLeftColor: useColors()[stripe] }]} {...props} />;
}

const useStyles = themedStyles((colors) => ({
  row: {
    marginBottom: 8,
    paddingVertical: 10,
    paddingHorizontal: 10,
    borderRadius: 14,
    borderLeftWidth: 4,
    backgroundColor: colors.card,
  },
}));
