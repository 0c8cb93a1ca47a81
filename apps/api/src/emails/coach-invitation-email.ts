import type { Locale } from "../domain/enums.js";
import type { EmailContent } from "./email-layout.js";

/** A stranger chooses `coachName`, so it appears only as a quote and never in the subject. */
export function buildCoachInvitationEmail({
  gymName,
  coachName,
}: {
  gymName: string;
  coachName: string;
}): Record<Locale, EmailContent> {
  return {
    en: {
      subject: `A coach wants to join ${gymName}`,
      heading: "New coach invitation",
      introduction: `This coach asked to be listed at ${gymName}:`,
      quote: coachName,
      closing:
        "To accept or decline, open Gawla and go to Account, My listings, your gym, then Coaches.",
    },
    ar: {
      subject: `مدرب يريد الانضمام إلى ${gymName}`,
      heading: "طلب انضمام جديد",
      introduction: `طلب هذا المدرب أن يظهر ضمن مدربي ${gymName}:`,
      quote: coachName,
      closing: "للقبول أو الرفض، افتح جولة ثم حسابي، ثم صالاتي، واختر صالتك ثم المدربون.",
    },
  };
}
