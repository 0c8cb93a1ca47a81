import type { Locale } from "../../domain/enums.js";

const ENGLISH_TEXTS = {
  title: "Delete your account",
  introduction: "This permanently deletes your Gawla account, with:",
  deletedItems: [
    "your saved gyms, visits and reviews",
    "your coach profile and replies",
    "your gyms, with their timetables, photos and reviews",
  ],
  emailLabel: "Your account’s email address",
  sendCode: "Email me a code",
  codeSent: "We sent a six-digit code, valid for 10 minutes, to",
  codeLabel: "Code",
  confirmationLabel: "Type DELETE to confirm",
  deleteAccount: "Delete my account",
  sendNewCode: "Send a new code",
  deleted: {
    title: "Your account is deleted",
    message: "Gawla no longer holds an account for this email address.",
  },
  errors: {
    email_invalid: "Enter an email address such as name@example.com.",
    confirmation_invalid: "Type the word DELETE in English letters.",
    code_incorrect: "That code is not right. Enter the six digits from the email.",
    code_expired: "That code no longer works. Ask for a new one.",
    code_already_sent: "We have just sent you a code. Wait a minute before asking for another.",
    code_not_sent: "We couldn’t send the email. Try again.",
    rate_limited: "Too many tries. Try again later.",
  },
};

export type DeletionErrorCode = keyof typeof ENGLISH_TEXTS.errors;

export function isDeletionErrorCode(code: string): code is DeletionErrorCode {
  return code in ENGLISH_TEXTS.errors;
}

export const DELETION_TEXTS: Record<Locale, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  ar: {
    title: "حذف حسابك",
    introduction: "سيُحذف حسابك في جولة نهائيًا، ومعه:",
    deletedItems: [
      "صالاتك المحفوظة وزياراتك وتقييماتك",
      "ملفك كمدرب وردودك",
      "صالاتك بجداولها وصورها وتقييماتها",
    ],
    emailLabel: "البريد الإلكتروني لحسابك",
    sendCode: "أرسل لي الكود",
    codeSent: "أرسلنا كودًا من 6 أرقام، صالحًا لمدة 10 دقائق، إلى",
    codeLabel: "الكود",
    confirmationLabel: "اكتب DELETE للتأكيد",
    deleteAccount: "احذف حسابي",
    sendNewCode: "إرسال كود جديد",
    deleted: { title: "تم حذف حسابك", message: "لم يعد في جولة حساب بهذا البريد الإلكتروني." },
    errors: {
      email_invalid: "اكتب بريدًا إلكترونيًا صحيحًا.",
      confirmation_invalid: "اكتب كلمة DELETE بالحروف الإنجليزية.",
      code_incorrect: "الكود غير صحيح. اكتب الأرقام الستة الموجودة في الرسالة.",
      code_expired: "هذا الكود لم يعد صالحًا. اطلب كودًا جديدًا.",
      code_already_sent: "أرسلنا لك كودًا منذ لحظات. انتظر دقيقة قبل طلب كود آخر.",
      code_not_sent: "تعذّر إرسال الرسالة. حاول مرة أخرى.",
      rate_limited: "محاولات كثيرة. حاول لاحقًا.",
    },
  },
};
