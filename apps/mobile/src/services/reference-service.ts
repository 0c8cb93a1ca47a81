import { type ApiClient, readBody } from "@/lib/api-client";
import type { Governorate, RamadanDates, SupportContact, TimeZone } from "@/types/api.generated";

export function fetchHealth(api: ApiClient): Promise<unknown> {
  return readBody(api.GET("/health"));
}

export async function fetchGovernorates(api: ApiClient): Promise<Governorate[]> {
  const { items } = await readBody(api.GET("/governorates"));
  return items;
}

export function fetchTimeZone(api: ApiClient): Promise<TimeZone> {
  return readBody(api.GET("/time-zone"));
}

export function fetchRamadanDates(api: ApiClient): Promise<RamadanDates> {
  return readBody(api.GET("/ramadan-dates"));
}

export function fetchSupportContact(api: ApiClient): Promise<SupportContact> {
  return readBody(api.GET("/support-contact"));
}
