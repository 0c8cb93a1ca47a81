import type { ReactNode } from "react";
import type { Coordinates } from "@/domain/coordinates";
import { fakeLocalization } from "../fake-localization";
import { FARMLAND, ROADS, SEAS, WATERWAYS } from "./egypt-geometry";
import { LABEL_GROUPS } from "./map-labels";
import { StreetTexture } from "./StreetTexture";
import { projectCoordinates, type Viewport } from "./viewport";

const RIVER_WIDTH_DEGREES = 0.004;
const VALLEY_WIDTH_DEGREES = 0.16;
const MIN_STREET_LEVEL_SCALE = 14_000;

export function MapDrawing({ viewport }: { viewport: Viewport }): ReactNode {
  const { scale } = viewport;
  const isArabic = fakeLocalization.layoutDirection === "rtl";
  const labelRows = LABEL_GROUPS.filter(
    ({ minScale, maxScale }) => scale >= minScale && scale < maxScale,
  ).flatMap(({ rows }) => rows);

  function buildPath(lines: Coordinates[][]): string {
    return lines
      .map((line) => line.map((coordinates) => projectCoordinates(viewport, coordinates)))
      .map((points) => `M${points.map(({ x, y }) => `${x} ${y}`).join("L")}`)
      .join("");
  }

  const waterwayPath = buildPath(WATERWAYS);
  return (
    <svg className="map-drawing" aria-hidden>
      <g opacity={Math.min(1, 600 / scale)}>
        <path d={buildPath(FARMLAND)} fill="var(--farmland)" />
        <path
          d={waterwayPath}
          stroke="var(--farmland)"
          strokeWidth={VALLEY_WIDTH_DEGREES * scale}
        />
      </g>
      <StreetTexture
        viewport={viewport}
        tileDegrees={scale < MIN_STREET_LEVEL_SCALE ? 0.08 : 0.01}
      />
      <path d={buildPath(SEAS)} fill="var(--water)" />
      <path
        d={waterwayPath}
        stroke="var(--river)"
        strokeWidth={Math.max(2, RIVER_WIDTH_DEGREES * scale)}
      />
      <path d={buildPath(ROADS)} stroke="var(--road)" strokeWidth={Math.min(6, 1 + scale / 900)} />
      {labelRows.map(([nameEn, nameAr, lat, lng]) => (
        <text key={nameEn} dy={32} {...projectCoordinates(viewport, { lat, lng })}>
          {isArabic ? nameAr : nameEn}
        </text>
      ))}
    </svg>
  );
}
