import type { CodePurpose } from "../db/schema/auth.js";
import type { Locale } from "../domain/enums.js";
import type { EmailContent } from "./email-layout.js";

const CONTENT: Record<CodePurpose, Record<Locale, EmailContent>> = {
  sign_in: {
    en: {
      subject: "Your Gawla sign-in code",
      heading: "Your sign-in code",
      introduction: "Enter this code in the Gawla app. It works once, for the next 10 minutes.",
      closing:
        "Never share this code; we will never ask for it. If you didn't request it, you can ignore this email.",
    },
    ar: {
      subject: "كود الدخول إلى جولة",
      heading: "كود الدخول",
      introduction: "اكتب هذا الكود في تطبيق جولة. الكود صالح لمرة واحدة خلال 10 دقائق.",
      closing: "لا تشارك الكود مع أحد، ولن نطلبه منك أبدًا. إذا لم تطلبه، تجاهل هذه الرسالة.",
    },
  },
  account_deletion: {
    en: {
      subject: "Code to delete your Gawla account",
      heading: "Delete your account",
      introduction:
        "Enter this code on the deletion page to delete your account, reviews and listings for good. It works once, for the next 10 minutes.",
      closing: "If you didn't request it, ignore this email and nothing will be deleted.",
    },
    ar: {
      subject: "كود حذف حسابك في جولة",
      heading: "حذف حسابك",
      introduction:
        "اكتب هذا الكود في صفحة الحذف لحذف حسابك وتقييماتك وصالاتك نهائيًا. الكود صالح لمرة واحدة خلال 10 دقائق.",
      closing: "إذا لم تطلب الحذف، تجاهل هذه الرسالة ولن يُحذف شيء.",
    },
  },
};

export function getCodeEmailContent(
  purpose: CodePurpose,
  locale: Locale,
  code: string,
): EmailContent {
  const content = CONTENT[purpose][locale];
  // With the code in the subject, the user can read it from the mail app's notification.
  return { ...content, code, subject: `${content.subject}: ${code}` };
}
