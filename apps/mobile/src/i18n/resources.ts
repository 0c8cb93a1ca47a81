import arAccount from "./locales/ar/account.json";
import arAuth from "./locales/ar/auth.json";
import arCoach from "./locales/ar/coach.json";
import arCoachProfile from "./locales/ar/coach-profile.json";
import arCommon from "./locales/ar/common.json";
import arDashboard from "./locales/ar/dashboard.json";
import arExplore from "./locales/ar/explore.json";
import arFormats from "./locales/ar/formats.json";
import arGym from "./locales/ar/gym.json";
import arListing from "./locales/ar/listing.json";
import arModeration from "./locales/ar/moderation.json";
import arNow from "./locales/ar/now.json";
import arReview from "./locales/ar/review.json";
import arTimetableEditor from "./locales/ar/timetable-editor.json";
import arVisit from "./locales/ar/visit.json";
import enAccount from "./locales/en/account.json";
import enAuth from "./locales/en/auth.json";
import enCoach from "./locales/en/coach.json";
import enCoachProfile from "./locales/en/coach-profile.json";
import enCommon from "./locales/en/common.json";
import enDashboard from "./locales/en/dashboard.json";
import enExplore from "./locales/en/explore.json";
import enFormats from "./locales/en/formats.json";
import enGym from "./locales/en/gym.json";
import enListing from "./locales/en/listing.json";
import enModeration from "./locales/en/moderation.json";
import enNow from "./locales/en/now.json";
import enReview from "./locales/en/review.json";
import enTimetableEditor from "./locales/en/timetable-editor.json";
import enVisit from "./locales/en/visit.json";

export const RESOURCES = {
  ar: {
    account: arAccount,
    auth: arAuth,
    coach: arCoach,
    coachProfile: arCoachProfile,
    common: arCommon,
    dashboard: arDashboard,
    explore: arExplore,
    formats: arFormats,
    gym: arGym,
    listing: arListing,
    moderation: arModeration,
    now: arNow,
    review: arReview,
    timetableEditor: arTimetableEditor,
    visit: arVisit,
  },
  en: {
    account: enAccount,
    auth: enAuth,
    coach: enCoach,
    coachProfile: enCoachProfile,
    common: enCommon,
    dashboard: enDashboard,
    explore: enExplore,
    formats: enFormats,
    gym: enGym,
    listing: enListing,
    moderation: enModeration,
    now: enNow,
    review: enReview,
    timetableEditor: enTimetableEditor,
    visit: enVisit,
  },
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof RESOURCES.en };
  }
}
