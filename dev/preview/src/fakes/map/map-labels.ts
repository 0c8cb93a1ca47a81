type LabelRow = [nameEn: string, nameAr: string, lat: number, lng: number];

/** A group is visible from `minScale` to `maxScale`, in pixels per degree of latitude. */
interface LabelGroup {
  minScale: number;
  maxScale: number;
  rows: LabelRow[];
}

export const LABEL_GROUPS: LabelGroup[] = [
  {
    minScale: 0,
    maxScale: 1500,
    rows: [
      ["Cairo", "القاهرة", 30.05, 31.24],
      ["Alexandria", "الإسكندرية", 31.19, 29.92],
      ["Asyut", "أسيوط", 27.18, 31.18],
      ["Luxor", "الأقصر", 25.69, 32.64],
      ["Aswan", "أسوان", 24.09, 32.9],
      ["Hurghada", "الغردقة", 27.25, 33.81],
      ["Marsa Matruh", "مرسى مطروح", 31.34, 27.24],
    ],
  },
  {
    minScale: 130,
    maxScale: Infinity,
    rows: [
      ["Mansoura", "المنصورة", 31.04, 31.38],
      ["Tanta", "طنطا", 30.79, 31],
      ["Zagazig", "الزقازيق", 30.59, 31.5],
      ["Port Said", "بورسعيد", 31.26, 32.29],
      ["Ismailia", "الإسماعيلية", 30.6, 32.27],
      ["Suez", "السويس", 29.98, 32.53],
      ["Fayoum", "الفيوم", 29.31, 30.84],
      ["Minya", "المنيا", 28.1, 30.75],
      ["Sharm El Sheikh", "شرم الشيخ", 27.92, 34.32],
    ],
  },
  {
    minScale: 1500,
    maxScale: Infinity,
    rows: [
      ["Downtown", "وسط البلد", 30.052, 31.247],
      ["Dokki", "الدقي", 30.036, 31.205],
      ["Haram", "الهرم", 29.995, 31.16],
      ["Shubra", "شبرا", 30.09, 31.25],
      ["Maadi", "المعادي", 29.96, 31.27],
      ["Nasr City", "مدينة نصر", 30.052, 31.345],
      ["Heliopolis", "مصر الجديدة", 30.1, 31.335],
      ["New Cairo", "القاهرة الجديدة", 30.02, 31.46],
      ["Sheikh Zayed", "الشيخ زايد", 30.045, 30.98],
      ["6th of October", "6 أكتوبر", 29.96, 30.92],
      ["Smouha", "سموحة", 31.208, 29.948],
      ["Miami", "ميامي", 31.262, 30.005],
    ],
  },
];
