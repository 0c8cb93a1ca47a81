// A word that is also a name or an ordinary word is left to reports: "chink" (in the armour),
// "dyke", "لبؤة" (lioness), "عبد", and every form of "خول" that spells Khawla or El-Kholy.

/** Each also matches with a plural "s". */
export const ENGLISH_SLURS = [
  "camel jockey",
  "cocksucker",
  "cunt",
  "fag",
  "fagot",
  "kike",
  "mother fucker",
  "motherfucker",
  "nigga",
  "nigger",
  "raghead",
  "retard",
  "retarded",
  "sandnigger",
  "shemale",
  "slut",
  "son of a bitch",
  "towelhead",
  "trannies",
  "tranny",
  "wetback",
  "whore",
];

/** Arabic in Latin letters and digits. */
export const FRANCO_ARABIC_SLURS = [
  ...["sharmot", "sharmota", "sharmotah", "sharmote", "sharamet", "shrmot", "shrmota"],
  ...["metnak", "metnaka", "metnaken", "mtnak", "mtnaka", "mtnaken", "manyok", "manyoka"],
  ...["3ars", "m3aras", "m3ars", "me3aras", "mo3aras", "ma3aras", "m3arasen", "me3arasen"],
  ...["khawal", "khwal", "khawalat", "ka7ba", "qa7ba", "2a7ba", "qahba"],
  ...["kos om", "kos omak", "kos omek", "kos omk", "kos okhtak", "kos okhtek", "kos emak"],
  ...["kosom", "kosomak", "kosomek", "kosomk", "kosomo", "kosomha", "kosomokom", "ksmk", "ksomk"],
];

/** Written as `normalizeSearchText` returns them. Each also matches after "ال" or "يا". */
export const ARABIC_SLURS = [
  ...["شرموط", "شرموطه", "شرموطات", "شراميط"],
  ...["متناك", "متناكه", "متناكين", "منيوك", "منيوكه", "منايك"],
  ...["عرص", "معرص", "معرصه", "معرصين"],
  ...["خول", "خولات", "لوطي", "مخنث", "مخنثين"],
  ...["قحبه", "قحاب", "عاهره", "عاهرات", "مومس"],
  ...["زنجي", "زنجيه", "زنوج"],
];

/** These take no article: "الكس ام" is the start of "Alex MMA". */
export const ARABIC_SLUR_PHRASES = [
  ...["كس ام", "كس امك", "كس امه", "كس امها", "كس امكم", "كس امهم", "كس اختك"],
  ...["كسم", "كسمك", "كسمه", "كسمها", "كسمكم", "كسمهم", "كسمين", "كسامك", "كسختك"],
  ...["ابن اللبوه", "بنت اللبوه", "ولاد اللبوه", "يابن اللبوه"],
];
