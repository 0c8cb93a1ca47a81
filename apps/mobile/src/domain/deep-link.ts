const GYM_PATH = /\/gyms\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})(?:[/?#]|$)/i;

/** Reads the gym's id from `gawla://gyms/:id`. Returns null for any other URL. */
export function parseGymLink(url: string): string | null {
  return GYM_PATH.exec(url)?.[1]?.toLowerCase() ?? null;
}
