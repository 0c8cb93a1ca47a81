import type { Locale } from "../../domain/enums.js";
import type { LegalText } from "./legal-page.js";

/** It lists what db/schema stores, so a new personal column needs a line in both languages. */
export const PRIVACY_TEXTS: Record<Locale, LegalText> = {
  en: {
    title: "Privacy policy",
    introduction:
      "You can browse Gawla without an account. There are no ads and no tracking tools, and we never sell your data.",
    sections: [
      {
        heading: "When you browse",
        items: [
          "We count each gym’s views, WhatsApp taps, directions taps and verified visits per day. The counts do not say who you are.",
          "“Near me” sends your position, rounded to about 100 metres, to sort gyms by distance. We neither store nor log it, nor what you search for.",
          "Our request log holds the kind of request, its time, result and duration. It holds no IP address, email address or position.",
          "To limit abuse, we keep short-lived request counters under a scrambled form of your IP address or account. Expired counters are removed every hour.",
        ],
      },
      {
        heading: "What we store with an account",
        items: [
          "Your email address, display name and language, when the account was created, when you last accepted the terms, and whether it is a moderator’s or banned.",
          "Codes that we email you, in scrambled form, with the address and number of attempts, for about a day. Sign-in tokens, in scrambled form, for 90 days or until you sign out.",
          "The gyms you save, the reviewers you block, and the reports you send, each with its time.",
          "For each verified visit: the gym, the time, your position and its accuracy at the moment of the scan, and when you reviewed it. A refused scan stores no visit. We never read your position in the background.",
          "Your reviews, coach ratings and replies, with their times.",
          "If you list a gym or a coach profile: everything you enter, including photos, the WhatsApp number, the map pin, timetables and invitations. We remove location and camera data from photos.",
          "A record of each moderator’s action on your account or content, with its reason.",
        ],
      },
      {
        heading: "What other people see",
        items: [
          "A review shows your display name, ratings and text, the month of the visit, and whether it was edited. The gym’s owner also gets it by email when you post it.",
          "Published gyms, coach profiles and replies are public, including their WhatsApp numbers.",
          "No other user sees your email address, your position or the time of your visit. Nobody is told that you reported or blocked them, and moderators do not see who sent a report.",
        ],
      },
      {
        heading: "On your phone",
        items: [
          "The app keeps your sign-in token, settings, filters and last “Near me” position, unsent drafts, which gyms you opened today, and a copy of what you loaded so that it works offline.",
          "The camera only reads visit codes. No picture from it is stored or sent.",
        ],
      },
      {
        heading: "Other services",
        items: [
          "Our hosting and email providers process the data above for us.",
          "Google or Apple draws the map, and receives the area that you view. A gym’s address goes to a geocoding service to suggest its pin.",
          "WhatsApp and Directions open other apps, which have their own policies.",
        ],
      },
      {
        heading: "Your choices",
        items: [
          "We keep your account’s data until you delete the account, in the app or through the link below. That removes everything listed above at once, including your gyms and photos. Anonymous daily counts, other people’s reports and moderators’ records stay, with no link to your account. Copies in backups remain until those backups are replaced.",
          "Write to us to see or correct your data, or to object to its use.",
        ],
      },
    ],
  },
  ar: {
    title: "سياسة الخصوصية",
    introduction:
      "يمكنك تصفّح جولة بدون حساب. لا نعرض إعلانات، ولا نستخدم أدوات تتبّع، ولا نبيع بياناتك.",
    sections: [
      {
        heading: "عند التصفّح",
        items: [
          "نحسب لكل صالة يوميًا عدد المشاهدات وضغطات واتساب وطلبات الاتجاهات والزيارات المؤكدة. هذه الأرقام لا تكشف هويتك.",
          "خاصية «قريب مني» ترسل موقعك مقرَّبًا إلى نحو 100 متر لترتيب الصالات حسب المسافة. لا نحفظه ولا نسجّله، وكذلك ما تبحث عنه.",
          "سجل الطلبات لدينا يحتوي على نوع الطلب ووقته ونتيجته ومدته، وليس فيه عنوان IP أو بريد إلكتروني أو موقع.",
          "للحد من إساءة الاستخدام نحتفظ بعدّادات مؤقتة للطلبات تحت صيغة مشفّرة من عنوان IP أو الحساب، ونحذف المنتهي منها كل ساعة.",
        ],
      },
      {
        heading: "ما نحفظه مع الحساب",
        items: [
          "بريدك الإلكتروني واسمك الظاهر ولغتك، ووقت إنشاء الحساب وآخر موافقة على الشروط، وما إذا كان الحساب لمشرف أو محظورًا.",
          "الأكواد التي نرسلها إلى بريدك بصيغة مشفّرة، مع العنوان وعدد المحاولات، لمدة يوم تقريبًا. ورموز تسجيل الدخول بصيغة مشفّرة لمدة 90 يومًا أو حتى تسجّل الخروج.",
          "الصالات التي تحفظها، ومن تحظرهم، والبلاغات التي ترسلها، مع وقت كل منها.",
          "لكل زيارة مؤكدة: الصالة والوقت، وموقعك ودقته لحظة مسح الكود، ووقت تقييمك لها. المسح المرفوض لا يُحفظ كزيارة، ولا نقرأ موقعك في الخلفية أبدًا.",
          "تقييماتك للصالات والمدربين وردودك، مع أوقاتها.",
          "إذا أضفت صالة أو ملف مدرب: كل ما تدخله، ومنه الصور ورقم واتساب والموقع على الخريطة والجداول والدعوات. نحذف من الصور بيانات الموقع والكاميرا.",
          "سجل بكل إجراء يتخذه مشرف على حسابك أو محتواك، مع سببه.",
        ],
      },
      {
        heading: "ما يراه الآخرون",
        items: [
          "يظهر في التقييم اسمك الظاهر ودرجاتك ونصّك وشهر الزيارة وما إذا كان معدَّلًا. ويصل إلى صاحب الصالة بالبريد عند نشره.",
          "الصالات المنشورة وملفات المدربين والردود متاحة للجميع، ومعها أرقام واتساب.",
          "لا يرى أي مستخدم آخر بريدك أو موقعك أو وقت زيارتك. ولا نخبر أحدًا بأنك أبلغت عنه أو حظرته، ولا يرى المشرفون صاحب البلاغ.",
        ],
      },
      {
        heading: "على هاتفك",
        items: [
          "يحفظ التطبيق رمز تسجيل الدخول والإعدادات والفلاتر وآخر موقع لخاصية «قريب مني»، والمسودات التي لم ترسلها، والصالات التي فتحتها اليوم، ونسخة مما حمّلته ليعمل بدون إنترنت.",
          "تُستخدم الكاميرا لقراءة كود الزيارة فقط، ولا نحفظ أو نرسل أي صورة منها.",
        ],
      },
      {
        heading: "خدمات أخرى",
        items: [
          "يعالج مزوّدو الاستضافة والبريد البيانات المذكورة نيابةً عنا.",
          "تعرض Google أو Apple الخريطة وتعرف المنطقة التي تشاهدها. ونرسل عنوان الصالة إلى خدمة خرائط لاقتراح موقعها.",
          "زرّا واتساب والاتجاهات يفتحان تطبيقات أخرى لها سياساتها الخاصة.",
        ],
      },
      {
        heading: "حقوقك",
        items: [
          "نحتفظ ببيانات حسابك حتى تحذفه من التطبيق أو من الرابط أسفل الصفحة. الحذف يزيل كل ما سبق فورًا، ومنه صالاتك وصورك. وتبقى الأرقام اليومية وبلاغات الآخرين وسجلات المشرفين دون صلة بحسابك. وتبقى النسخ الاحتياطية إلى أن تُستبدل.",
          "راسلنا للاطلاع على بياناتك أو تصحيحها أو الاعتراض على استخدامها.",
        ],
      },
    ],
  },
};
