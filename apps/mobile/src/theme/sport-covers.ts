import type { Sport } from "@/types/api.generated";

interface SportCover {
  gradient: [string, string];
  lineColor: string;
  /** Line art in `SPORT_COVER_VIEW_BOX`. */
  path: string;
}

export const SPORT_COVER_VIEW_BOX = "-80 -80 160 160";

export const SPORT_COVERS: Record<Sport, SportCover> = {
  // A glove.
  boxing: {
    gradient: ["#5A1712", "#170605"],
    lineColor: "#FF9C8A",
    path: "M-18 24C-30 16-42 4-42-10c0-12 14-14 19-4l5 10M-24-16c-4-22 8-32 30-32 24 0 34 12 32 36-1 16-6 28-12 36M-20 24h48v20a4 4 0 0 1-4 4h-40a4 4 0 0 1-4-4zM-4 36h16M-8-26c8-5 22-5 30 0",
  },
  // A heavy bag.
  kickboxing: {
    gradient: ["#4A1450", "#130516"],
    lineColor: "#F2A6FF",
    path: "M0-56v10M0-46l-15 16M0-46l15 16M-19-24a6 6 0 0 1 6-6h26a6 6 0 0 1 6 6v64a12 12 0 0 1-12 12H-7a12 12 0 0 1-12-12zM-19-14h38M-19 34h38M32 10h16M31-4l13-8M31 24l13 8",
  },
  // A pair of Thai pads.
  muay_thai: {
    gradient: ["#5C3406", "#180D02"],
    lineColor: "#FFC670",
    path: "M-44-36a10 10 0 0 1 10-10h18a10 10 0 0 1 10 10v62a10 10 0 0 1-10 10h-18a10 10 0 0 1-10-10zM-44-6h38M-44 14h38M-32-28h14M6-26a10 10 0 0 1 10-10h18a10 10 0 0 1 10 10v62a10 10 0 0 1-10 10H16A10 10 0 0 1 6 36zM6 4h38M6 24h38M18-18h14",
  },
  // A cage from above.
  mma: {
    gradient: ["#26440A", "#0A1203"],
    lineColor: "#BDF85A",
    path: "M-20-48h40l28 28v40L20 48h-40l-28-28v-40zM-12-29h24l17 17v24L12 29h-24l-17-17v-24zM-20-48l8 19M20-48l-8 19M48-20l-19 8M48 20l-19-8M20 48l-8-19M-20 48l8-19M-48 20l19-8M-48-20l19 8",
  },
  // A mat from above.
  wrestling: {
    gradient: ["#07464A", "#021213"],
    lineColor: "#7DE8E0",
    path: "M-48 0a48 48 0 1 0 96 0 48 48 0 1 0-96 0M-36 0a36 36 0 1 0 72 0 36 36 0 1 0-72 0M-13 0a13 13 0 1 0 26 0 13 13 0 1 0-26 0M0-13v26",
  },
  // A tied belt.
  jiu_jitsu: {
    gradient: ["#12306B", "#050B1A"],
    lineColor: "#9EC1FF",
    path: "M-11-24h-47v16h47M11-24h47v16H11M-11-26a3 3 0 0 1 3-3H8a3 3 0 0 1 3 3v20a3 3 0 0 1-3 3H-8a3 3 0 0 1-3-3zM-11-6l-30 32 12 10L0 3l29 33 12-10L11-6M21 27l12-10",
  },
};
