import type { Locale } from "../domain/enums.js";
import type { EmailContent } from "./email-layout.js";

export function buildInvitationAcceptedEmail(gymName: string): Record<Locale, EmailContent> {
  return {
    en: {
      subject: `${gymName} accepted your request`,
      heading: "Your request was accepted",
      introduction: `You are listed as a coach at ${gymName}.`,
      closing: "To see your gyms, open Gawla and go to Account, then My coach profile.",
    },
    ar: {
      subject: `تم قبول طلبك: ${gymName}`,
      heading: "تم قبول طلبك",
      introduction: `اسمك ضمن مدربي ${gymName}.`,
      closing: "لعرض صالاتك، افتح جولة وادخل على حسابي، ثم ملفي كمدرب.",
    },
  };
}

/** Its text also fits a coach who stays at the gym, and whose "This is me" was declined. */
export function buildInvitationDeclinedEmail(gymName: string): Record<Locale, EmailContent> {
  return {
    en: {
      subject: `${gymName} declined your request`,
      heading: "Your request was declined",
      introduction: `${gymName} declined the request you sent from your coach profile.`,
      closing: "If you think this is a mistake, talk to the gym and send it again.",
    },
    ar: {
      subject: `لم يُقبل طلبك: ${gymName}`,
      heading: "لم يُقبل طلبك",
      introduction: `لم تقبل صالة ${gymName} الطلب الذي أرسلته من ملفك كمدرب.`,
      closing: "إذا كان الرفض بالخطأ، تواصل مع الصالة ثم أرسل الطلب مرة أخرى.",
    },
  };
}
