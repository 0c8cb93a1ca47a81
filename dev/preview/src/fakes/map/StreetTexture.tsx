import { type ReactNode, useId } from "react";
import { projectCoordinates, type Viewport } from "./viewport";

const TILE_SIZE = 240;
const MIN_VISIBLE_TILE_PX = 70;

// Each line leaves the tile at the offset at which it enters, so that adjacent tiles connect.
const AVENUES =
  "M0 60L90 44 170 72 240 60M0 176L70 190 160 164 240 176M52 0L66 110 40 190 52 240M180 0L168 72 196 170 180 240";
const STREETS = `M0 20L120 10 240 20M0 98L64 92 180 112 240 98M0 136L56 142 186 138 240 136
  M0 214L110 222 240 214M18 0L24 120 18 240M92 0L90 44 104 180 92 240M136 0L128 58 140 170 136 240
  M214 0L222 120 214 240M56 32L175 40M78 94L80 187M112 52L118 140M152 66L164 139M42 53L44 94
  M102 200L189 194M196 17L198 67M204 106L208 172`;
const PARKS = "M102 103l11 2 2 32-10 1zM143 198l42-1-3 17-41 3z";

interface StreetTextureProps {
  viewport: Viewport;
  tileDegrees: number;
}

/** A repeating street grid that fades in as the map zooms in. */
export function StreetTexture({ viewport, tileDegrees }: StreetTextureProps): ReactNode {
  const patternId = useId();
  const tilePx = tileDegrees * viewport.scale;
  if (tilePx < MIN_VISIBLE_TILE_PX) return null;

  const origin = projectCoordinates(viewport, { lat: 0, lng: 0 });
  const tileScale = tilePx / TILE_SIZE;
  const streetWidth = Math.min(1.2, 4 / tileScale);
  return (
    <g opacity={Math.min(1, (tilePx - MIN_VISIBLE_TILE_PX) / MIN_VISIBLE_TILE_PX)}>
      <pattern
        id={patternId}
        width={TILE_SIZE}
        height={TILE_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${origin.x % tilePx} ${origin.y % tilePx}) scale(${tileScale})`}
      >
        <path d={PARKS} fill="var(--farmland)" />
        <path d={STREETS} stroke="var(--street)" strokeWidth={streetWidth} />
        <path d={AVENUES} stroke="var(--street)" strokeWidth={streetWidth * 2.5} />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </g>
  );
}
