import type { Locale } from "../domain/enums.js";
import type { EmailContent } from "./email-layout.js";

interface GymSuspension {
  gymName: string;
  reason: string;
  supportEmail: string;
}

export function buildGymSuspensionEmail({
  gymName,
  reason,
  supportEmail,
}: GymSuspension): Record<Locale, EmailContent> {
  return {
    en: {
      subject: `${gymName} is suspended on Gawla`,
      heading: "Your gym is suspended",
      introduction: `Visitors can't see ${gymName} for now. Our moderators gave this reason:`,
      quote: reason,
      closing: `Once it's fixed, or if you think this is a mistake, write to ${supportEmail}`,
    },
    ar: {
      subject: `تم إيقاف صالتك على جولة: ${gymName}`,
      heading: "صالتك موقوفة",
      introduction: `صالة ${gymName} لا تظهر للزوار حاليًا. السبب الذي ذكره المشرفون:`,
      quote: reason,
      closing: `بعد حل المشكلة، أو إذا كان الإيقاف بالخطأ، راسلنا على ${supportEmail}`,
    },
  };
}
