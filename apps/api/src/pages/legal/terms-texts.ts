import type { Locale } from "../../domain/enums.js";
import type { LegalText } from "./legal-page.js";

export const TERMS_TEXTS: Record<Locale, LegalText> = {
  en: {
    title: "Terms of use",
    introduction:
      "Gawla is a free directory of combat sports gyms and coaches in Egypt. By signing in, you accept these terms.",
    sections: [
      {
        heading: "What Gawla is",
        items: [
          "Gyms and coaches write their own listings. Check times and prices with them before you go.",
          "We take no bookings or payments, and we do not run or vet gyms. Combat sports can cause injury; whether and where you train is your decision.",
          "A verified visit means that the reviewer scanned the gym’s code and passed a location check. It is not a guarantee that the review is true.",
        ],
      },
      {
        heading: "Your account",
        items: [
          "Use an email address of your own, and keep sign-in codes to yourself. If you are under 18, you need a parent’s or guardian’s consent.",
          "List only a gym that you run, or a coach profile that is yours. You can delete your account at any time.",
        ],
      },
      {
        heading: "What is not allowed",
        items: [
          "We do not tolerate objectionable content or abusive users: insults, harassment, threats, hate speech, sexual content, or anything illegal.",
          "Fake listings, fake or paid reviews, a false location, spam, or posing as someone else.",
          "Other people’s personal details, or photos that you have no right to use.",
        ],
      },
      {
        heading: "Your content",
        items: [
          "What you post stays yours. You allow us to store it and show it in the app and on Gawla’s pages until you delete it.",
          "Review your own experience honestly. Owners and coaches can reply to a review, but cannot edit or remove it.",
        ],
      },
      {
        heading: "Reports and moderation",
        items: [
          "In the app you can report a gym, photo, coach, review or reply, and block a reviewer.",
          "We aim to act on each report within 24 hours. We may remove content, suspend a gym or ban an account that breaks these terms. Write to us if you think we got it wrong.",
        ],
      },
      {
        heading: "Changes and law",
        items: [
          "Gawla is provided as it is, and may change or be unavailable. The current terms are always on this page. Egyptian law applies.",
        ],
      },
    ],
  },
  ar: {
    title: "شروط الاستخدام",
    introduction:
      "جولة دليل مجاني لصالات الرياضات القتالية ومدربيها في مصر. بتسجيل الدخول أنت توافق على هذه الشروط.",
    sections: [
      {
        heading: "عن جولة",
        items: [
          "أصحاب الصالات والمدربون يكتبون بياناتهم بأنفسهم، فتأكد منهم من المواعيد والأسعار قبل أن تذهب.",
          "لا نستقبل حجوزات أو مدفوعات، ولا ندير الصالات أو نفحصها. الرياضات القتالية قد تسبب إصابات، وقرار التمرين ومكانه يعود إليك.",
          "الزيارة المؤكدة تعني أن صاحب التقييم مسح كود الصالة واجتاز التحقق من الموقع، وليست ضمانًا لصحة ما كتبه.",
        ],
      },
      {
        heading: "حسابك",
        items: [
          "استخدم بريدًا إلكترونيًا يخصك، ولا تشارك كود الدخول مع أحد. إذا كان عمرك أقل من 18 سنة فتحتاج إلى موافقة وليّ أمرك.",
          "لا تضف إلا صالة تديرها أو ملف مدرب يخصك. يمكنك حذف حسابك في أي وقت.",
        ],
      },
      {
        heading: "غير المسموح به",
        items: [
          "لا نتسامح مع المحتوى المسيء أو من يسيء للآخرين: الشتائم والتحرش والتهديد وخطاب الكراهية والمحتوى الجنسي وكل ما يخالف القانون.",
          "الصالات الوهمية، والتقييمات المزيفة أو المدفوعة، وتزييف الموقع، والرسائل المزعجة، وانتحال شخصية غيرك.",
          "نشر بيانات الآخرين الشخصية، أو صور لا تملك حق استخدامها.",
        ],
      },
      {
        heading: "ما تنشره",
        items: [
          "ما تنشره يبقى ملكك، وتسمح لنا بحفظه وعرضه في التطبيق وعلى صفحات جولة إلى أن تحذفه.",
          "اكتب عن تجربتك بصدق. يمكن لصاحب الصالة والمدرب الرد على التقييم، ولا يمكنهما تعديله أو حذفه.",
        ],
      },
      {
        heading: "البلاغات والإشراف",
        items: [
          "يمكنك من التطبيق الإبلاغ عن صالة أو صورة أو مدرب أو تقييم أو رد، وحظر صاحب أي تقييم.",
          "نسعى للبتّ في كل بلاغ خلال 24 ساعة. وقد نحذف المحتوى أو نوقف الصالة أو نحظر الحساب عند مخالفة هذه الشروط. راسلنا إن رأيت أننا أخطأنا.",
        ],
      },
      {
        heading: "التعديلات والقانون",
        items: [
          "نقدّم جولة كما هي، وقد تتغير الخدمة أو تتوقف. تجد الشروط السارية دائمًا في هذه الصفحة، ويسري عليها القانون المصري.",
        ],
      },
    ],
  },
};
