import type { Locale } from "../domain/enums.js";
import type { EmailContent } from "./email-layout.js";

interface NewReview {
  gymName: string;
  displayName: string;
  rating: number;
  text: string;
}

export function buildNewReviewEmail({
  gymName,
  displayName,
  rating,
  text,
}: NewReview): Record<Locale, EmailContent> {
  return {
    en: {
      subject: `New ${rating}-star review of ${gymName}`,
      heading: "You have a new review",
      introduction: `After a verified visit, ${displayName} rated ${gymName} ${rating} out of 5.`,
      quote: text,
      closing: "To reply, open Gawla and go to Account, My listings, then your gym's dashboard.",
    },
    ar: {
      subject: `تقييم جديد (${rating} من 5): ${gymName}`,
      heading: "وصلك تقييم جديد",
      introduction: `بعد زيارة مؤكدة، تقييم ${displayName} لـ ${gymName} هو ${rating} من 5.`,
      quote: text,
      closing: "للرد، افتح جولة وادخل على حسابي، ثم صالاتي، ثم لوحة المتابعة.",
    },
  };
}
