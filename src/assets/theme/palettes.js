// Every pairing of text and ground here has a contrast of 4.5 or more.

const oranges = { heroFrom: "#F16733", heroTo: "#FFA17D" };

export const LIGHT = {
  ...oranges,
  scheme: "light",
  heroGround: [oranges.heroFrom, oranges.heroTo],
  onHero: "#111827",
  heroGlow: "#FFFFFF",
  page: "#F3F2F6",
  card: "#FFFFFF",
  tint: "#FFDFBF",
  text: "#111827",
  muted: "#606673",
  accent: "#B83B0D",
  button: "#C7400E",
  onButton: "#FFFFFF",
  danger: "#B91C1C",
  dangerTint: "#FEE2E2",
  success: "#166534",
  successTint: "#DCFCE7",
  border: "#858C99",
  divider: "#E5E7EB",
  scrim: "rgba(0, 0, 0, 0.5)",
  shadow: "0 3px 10px rgba(0, 0, 0, 0.05)",
};

export const DARK = {
  ...oranges,
  scheme: "dark",
  // Dim, so that it doesn't light up her face in a dark room.
  heroGround: ["#4A1F0E", "#6B3118"],
  onHero: "#FFE4D4",
  heroGlow: "#F16733",
  page: "#151515",
  card: "#1C1C1E",
  tint: "#3D2317",
  text: "#F3F4F6",
  muted: "#9CA3AF",
  accent: "#F26E3C",
  button: "#F16733",
  onButton: "#111827",
  danger: "#F87171",
  dangerTint: "#3B1919",
  success: "#4ADE80",
  successTint: "#12291B",
  border: "#6B7280",
  divider: "#323236",
  scrim: "rgba(0, 0, 0, 0.7)",
  shadow: "0 0 0 1px #29292C",
};
