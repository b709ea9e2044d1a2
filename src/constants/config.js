// Expo writes these into the bundle at build time, from the environment or an .env file.
export const POLISH_URL = process.env.EXPO_PUBLIC_POLISH_URL || null;
export const CONTACT_URL = process.env.EXPO_PUBLIC_CONTACT_URL || null;
export const PRIVACY_URL = process.env.EXPO_PUBLIC_PRIVACY_URL || null;
