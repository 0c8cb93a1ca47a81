import type { Governorate, TimeZone } from "@/types/api.generated";

export const GOVERNORATES: Governorate[] = [
  {
    id: "cairo",
    nameEn: "Cairo",
    nameAr: "القاهرة",
    lat: 30.044,
    lng: 31.236,
    districts: [
      { id: "nasr-city", nameEn: "Nasr City", nameAr: "مدينة نصر" },
      { id: "cairo-other", nameEn: "Other", nameAr: "أخرى" },
    ],
  },
  {
    id: "giza",
    nameEn: "Giza",
    nameAr: "الجيزة",
    lat: 30.013,
    lng: 31.209,
    districts: [
      { id: "dokki", nameEn: "Dokki", nameAr: "الدقي" },
      { id: "giza-other", nameEn: "Other", nameAr: "أخرى" },
    ],
  },
];

export const TIME_ZONE: TimeZone = {
  transitions: [
    { startsAt: "2026-10-29T21:00:00.000Z", offsetMin: 120 },
    { startsAt: "2027-04-29T22:00:00.000Z", offsetMin: 180 },
    { startsAt: "2027-10-28T21:00:00.000Z", offsetMin: 120 },
  ],
  validUntil: "2028-01-01T00:00:00.000Z",
};
