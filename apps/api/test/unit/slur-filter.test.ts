import { describe, expect, it } from "vitest";
import { containsSlur } from "../../src/domain/slur-filter.js";

// Both tables are model-labelled.
describe("containsSlur refuses", () => {
  it.each([
    ["an English slur", "The coach is a faggot."],
    ["capitals", "RETARDED staff"],
    ["a plural", "full of ragheads"],
    ["digits for letters", "what a n1gg3r"],
    ["repeated letters", "you whooooore"],
    ["dots between letters", "total c.u.n.t of a man"],
    ["spaces between letters", "the s l u t at reception"],
    ["accents", "the cúnt"],
    ["full-width letters", "the ｗｈｏｒｅ"],
    ["a soft hyphen inside the word", "fag\u00adgot"],
    ["a possessive", "that faggot's class"],
    ["a hyphenated phrase", "son-of-a-bitch"],
    ["a slur beside an emoji", "great🥊whore"],
    ["Standard Arabic", "المدربة عاهرة"],
    ["an Arabic racial slur", "المدرب الزنجي"],
    ["Egyptian Arabic", "الكابتن خول"],
    ["ه for ة", "بنت شرموطه"],
    ["ى for ي", "واحد لوطى"],
    ["the article", "ابن المتناكة"],
    ["an attached vocative", "ياعرص"],
    ["an attached conjunction", "حرامي ومعرص"],
    ["tatweel", "شـــرمـــوط"],
    ["tashkeel", "مَنْيُوك"],
    ["repeated Arabic letters", "شرموووووط"],
    ["spaces between Arabic letters", "يا ع ر ص"],
    ["a phrase with hamza", "كس أمك"],
    ["a contracted phrase", "كسم الجيم"],
    ["Franco-Arabic", "el captain da 3ars"],
    ["oo for o", "ebn el sharmoota"],
    ["ch and ou", "charmouta"],
    ["4 for sh", "ya 4armot"],
    ["5 for kh", "ya 5awal"],
    ["i for e", "mitnak"],
    ["a Franco-Arabic phrase", "kos ommak"],
    ["a Franco-Arabic contraction", "ksmk ya coach"],
  ])("%s", (_description, text) => {
    expect(containsSlur(text)).toBe(true);
  });
});

describe("containsSlur accepts", () => {
  it.each([
    ["fight talk", "He choked me out, then a liver shot killed me. Brutal ground and pound."],
    ["mild swearing", "The warm-up is a bitch, and sparring kicked my ass."],
    ["an idiom", "He finds every chink in your armour. The mats are spic and span."],
    ["harsh criticism", "Thieves. A filthy dump with a stupid, lazy coach."],
    ["words that contain a slur", "Scunthorpe sniggered at the fire retardant mats."],
    ["countries", "Coaches from Niger and Nigeria"],
    ["a contraction", "Good for people who're new, and those who’re not."],
    ["English names", "Adam Coon, Dick Van Dyke and Fagner"],
    ["initials", "M.M.A and B J J, K-1 rules"],
    ["Arabic fight talk", "خنقني وضربني علقة وكسر مناخيري، تمرين قاتل"],
    ["harsh Arabic criticism", "مكان زبالة ونصابين والمدرب فاشل وغبي"],
    ["Arabic names", "خولة وخوله والخولي وكابتن خولي وعبد الله وقاسم"],
    ["Arabic words that contain a slur", "الدخول من جنب المعرض، والمدير مخول بالخصم"],
    ["Arabic sport names", "بوكس وكيك بوكس وبكس أم مصارعة"],
    ["Alex MMA in Arabic letters", "أليكس إم إم إيه، الكس ام ام ايه"],
    ["a lioness", "نادي اللبؤة للسيدات"],
    ["Franco-Arabic criticism", "el makan we7esh w el captain nasab, 7awel 3ala ad ma te2dar"],
    ["Franco-Arabic names", "Khawla, Khaled El-Kholy, Kassem and Sharm El Sheikh"],
    ["prices and times", "5 rounds x 3 min, 4 days, 350 EGP"],
    ["empty text", ""],
  ])("%s", (_description, text) => {
    expect(containsSlur(text)).toBe(false);
  });
});
