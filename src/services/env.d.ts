/** react-native-dotenv inlines these values from the untracked .env at build time. */
declare module '@env' {
  export const OPEN_METEO_BASE_URL: string | undefined;
  export const OPEN_METEO_API_KEY: string | undefined;
}
