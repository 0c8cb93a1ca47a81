export const API_BASE_URL: string =
  localStorage.getItem("preview.apiBaseUrl") ??
  process.env.EXPO_PUBLIC_API_BASE_URL ??
  "http://localhost:4000";
