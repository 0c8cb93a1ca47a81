import type { ClassSession, CoachSummary, Gym, Photo, Review, Sport } from "@/types/api.generated";
import { PUBLIC_BASE_URL } from "../../apps/api/dev/settings";

const DAYS_OF_WEEK = [0, 1, 2, 3, 4, 5, 6];
const CLASS_DURATION_MIN = 90;

/** Every gym and coach has these reviews, and `RATING` is their summary. */
export const REVIEWS: Review[] = [
  {
    id: "review-1",
    displayName: "Mona Saleh",
    rating: 5,
    text: "Patient coaching, clean equipment, and classes that start on time.",
    visitMonth: "2027-01",
    isEdited: false,
    reply: "Thank you, Mona. See you next week!",
  },
  {
    id: "review-2",
    displayName: "أحمد سامي",
    rating: 4,
    text: "التدريب ممتاز، بس حصة بالليل بتزحم شوية.",
    visitMonth: "2026-12",
    isEdited: true,
    reply: null,
  },
];

const RATING = { ratingAvg: 4.5, ratingCount: 2 };

const COMMON_GYM_FIELDS = {
  ...RATING,
  ratingDistribution: [0, 0, 0, 1, 1],
  description: "Classes for all levels, every day of the week. (Fictional gym.)",
  whatsapp: "+201000000001",
  ramadanStartDate: null,
  ramadanEndDate: null,
  closures: [],
  timetableConfirmedAt: new Date().toISOString(),
};

function buildPhoto(photoName: string): Photo {
  const url = `${PUBLIC_BASE_URL}/photos/${photoName}.jpg`;
  return { id: photoName, url, thumbnailUrl: url };
}

/** One coach teaches `sport` every day at each of `startHours`. */
function buildDailyTimetable(options: {
  sport: Sport;
  title: string;
  coachName: string;
  startHours: number[];
}): Pick<Gym, "sports" | "coaches" | "classSessions"> {
  const { sport, title, coachName, startHours } = options;
  const coach: CoachSummary = { ...RATING, id: `${sport}-coach`, name: coachName, photo: null };
  const classSessions = DAYS_OF_WEEK.flatMap((dayOfWeek) =>
    startHours.map((startHour): ClassSession => ({
      id: `${sport}-${dayOfWeek}-${startHour}`,
      coachId: coach.id,
      title,
      sport,
      dayOfWeek,
      startMin: startHour * 60,
      endMin: startHour * 60 + CLASS_DURATION_MIN,
      level: "all",
      priceEgp: 200,
      priceUnit: "class",
      isWomenOnly: false,
      isForKids: false,
      timetableKind: "regular",
    })),
  );
  return { sports: [sport], coaches: [coach], classSessions };
}

export const GYMS: Gym[] = [
  {
    id: "00000000-0000-4000-8000-000000000001",
    name: "Nile Boxing Club",
    governorate: "giza",
    district: "dokki",
    address: "12 Mosaddak St",
    lat: 30.0405,
    lng: 31.2033,
    photos: ["boxing-1", "boxing-2", "boxing-3"].map(buildPhoto),
    ...COMMON_GYM_FIELDS,
    ...buildDailyTimetable({
      sport: "boxing",
      title: "Boxing fundamentals",
      coachName: "Karim Adel",
      startHours: [7, 12, 18, 21],
    }),
  },
  {
    id: "00000000-0000-4000-8000-000000000002",
    name: "Rooftop Muay Thai",
    governorate: "cairo",
    district: "maadi",
    address: "41 Road 9",
    lat: 29.9594,
    lng: 31.2589,
    photos: ["muay-thai-3", "muay-thai-1"].map(buildPhoto),
    ...COMMON_GYM_FIELDS,
    ...buildDailyTimetable({
      sport: "muay_thai",
      title: "Pad work",
      coachName: "Farida Mansour",
      startHours: [9, 14, 17, 20],
    }),
  },
  {
    id: "00000000-0000-4000-8000-000000000003",
    name: "نادي عروس البحر للمصارعة",
    governorate: "alexandria",
    district: "sidi-gaber",
    address: "23 شارع المشير أحمد إسماعيل",
    lat: 31.2204,
    lng: 29.9412,
    photos: ["wrestling-1"].map(buildPhoto),
    ...COMMON_GYM_FIELDS,
    ...buildDailyTimetable({
      sport: "wrestling",
      title: "مصارعة حرة",
      coachName: "إبراهيم الدسوقي",
      startHours: [10, 15, 19],
    }),
  },
];
