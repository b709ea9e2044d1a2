import { themedStyles } from "../../assets/theme";

export default themedStyles((colors) => ({
  box: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    fontSize: 16,
    fontVariant: ["tabular-nums"],
    color: colors.text,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  mask: {
    position: "absolute",
    inset: 0,
    justifyContent: "center",
    paddingHorizontal: 12,
    borderRadius: 12,
    backgroundColor: colors.card,
    pointerEvents: "none",
  },
  multiline: { paddingVertical: 12, textAlignVertical: "top" },
}));
