/** Set by `npm run dev`. */
export const DEV_API_URL = process.env.EXPO_PUBLIC_DEV_API_URL ?? '';
