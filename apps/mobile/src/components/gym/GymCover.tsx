import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { RemoteImage } from "@/components/ui/RemoteImage";
import { SPORT_COVER_VIEW_BOX, SPORT_COVERS } from "@/theme/sport-covers";
import type { Photo, Sport } from "@/types/api.generated";

const RING_RADII = [78, 112, 146, 180];

export interface GymCoverProps {
  photo: Photo | null | undefined;
  /** Selects the drawn cover of a gym without a photo. */
  sport: Sport | undefined;
  drawingScale?: number;
}

/** Fills its parent with the photo's thumbnail, or with a drawn cover. */
export function GymCover({ photo, sport = "mma", drawingScale = 1 }: GymCoverProps): ReactNode {
  if (photo) return <RemoteImage url={photo.thumbnailUrl} />;
  const { gradient, lineColor, path } = SPORT_COVERS[sport];
  return (
    <LinearGradient aria-hidden colors={gradient} style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={SPORT_COVER_VIEW_BOX} fill="none">
        {RING_RADII.map((radius) => (
          <Circle key={radius} r={radius} stroke={lineColor} strokeOpacity={0.12} />
        ))}
        <Path
          d={path}
          transform={`scale(${drawingScale})`}
          stroke={lineColor}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </LinearGradient>
  );
}
