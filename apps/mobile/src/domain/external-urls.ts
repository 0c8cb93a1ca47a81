import type { Coordinates } from "./coordinates";
import type { Language } from "./language";

/** Opens the chat in WhatsApp, or on the web where it is not installed. */
export function buildWhatsappUrl(e164Number: string, greeting: string): string {
  return `https://wa.me/${e164Number.replace("+", "")}?text=${encodeURIComponent(greeting)}`;
}

/** Opens the route in Google Maps, or in the browser where it is not installed. */
export function buildDirectionsUrl({ lat, lng }: Coordinates): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}`;
}

/** The page, and with it the link's preview in a chat, is in the sender's `language`. */
export function buildShareUrl(apiBaseUrl: string, gymId: string, language: Language): string {
  return `${apiBaseUrl}/share/gyms/${gymId}?lang=${language}`;
}
