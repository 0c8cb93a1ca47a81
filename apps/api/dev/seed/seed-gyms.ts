import { subDays } from "date-fns/subDays";
import type { Transaction } from "../../src/db/database.js";
import { gymPhotos, gyms } from "../../src/db/schema/gyms.js";
import { getCairoDate } from "../../src/domain/cairo-time.js";
import { GOVERNORATES } from "../../src/domain/governorates.js";
import { getRamadanDates } from "../../src/domain/ramadan-dates.js";
import { normalizeSearchText } from "../../src/domain/search-text.js";
import { generateVisitCodeSecret } from "../../src/domain/visit-code.js";
import { getFictionalWhatsappNumber, getSeedId } from "./generated-values.js";
import { CLASS_RECORDS, GYM_RECORDS, type GymRecord } from "./seed-data.js";
import { SEED_PHOTOS } from "./seed-photos.js";

const STALE_TIMETABLE_GYM_KEY = "ahram";

function getGovernorateId(districtId: string): string {
  const governorate = GOVERNORATES.find(({ districts }) =>
    districts.some(({ id }) => id === districtId),
  );
  if (!governorate) throw new Error(`gyms.tsv has the unknown district "${districtId}".`);
  return governorate.id;
}

function buildGymRow(record: GymRecord, index: number, now: Date): typeof gyms.$inferInsert {
  const { key, name, description, sports, district, address, lat, lng } = record;
  const isPublished = lat !== undefined;
  const hasRamadanTimetable = CLASS_RECORDS.ramadan.some(({ gym }) => gym === key);
  const ramadanDates = hasRamadanTimetable ? getRamadanDates(getCairoDate(now)) : undefined;
  return {
    id: getSeedId("gym", key),
    ownerId: getSeedId("user", record.owner),
    name,
    searchName: normalizeSearchText(name),
    description,
    sports,
    governorate: getGovernorateId(district),
    district,
    address,
    lat,
    lng,
    whatsapp: isPublished ? getFictionalWhatsappNumber(index + 1) : null,
    status: isPublished ? "published" : "draft",
    ramadanStartDate: ramadanDates?.startDate,
    ramadanEndDate: ramadanDates?.endDate,
    timetableConfirmedAt: subDays(now, key === STALE_TIMETABLE_GYM_KEY ? 75 : index + 2),
    // Version 1 is the outdated code that the preview's scanner offers.
    visitCodeVersion: 2,
    visitCodeSecret: generateVisitCodeSecret(),
    createdAt: subDays(now, 190 - index),
  };
}

export async function seedGyms(transaction: Transaction, now: Date): Promise<void> {
  const gymRows = GYM_RECORDS.map((record, index) => buildGymRow(record, index, now));
  await transaction.insert(gyms).values(gymRows);
  await transaction.insert(gymPhotos).values(SEED_PHOTOS.map(({ row }) => row));
}
