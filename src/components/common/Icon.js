import { useColors } from "../../assets/theme";

export default function Icon({ glyph: Glyph, size = 20, tone = "accent" }) {
  return <Glyph size={size} color={useColors()[tone]} aria-hidden style={FIXED} />;
}

const FIXED = { flexShrink: 0 };
