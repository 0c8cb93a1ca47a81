import type { ReactNode } from "react";

/** A brick wall with two lamps, a fight poster, a bench and a heavy bag. */
export function GymWall(): ReactNode {
  return (
    <svg
      className="scanner-wall"
      viewBox="0 0 390 844"
      preserveAspectRatio="xMidYMid slice"
      aria-hidden
    >
      <defs>
        <pattern
          id="bricks"
          width="128"
          height="56"
          patternUnits="userSpaceOnUse"
          patternTransform="rotate(-3)"
        >
          <rect width="128" height="56" fill="#3d2a22" />
          <path d="M2 2h60v24H2zM98 30h30v24H98zM0 30h30v24H0z" fill="#8a4e37" />
          <path d="M66 2h60v24H66z" fill="#74402f" />
          <path d="M34 30h60v24H34z" fill="#9b5d41" />
        </pattern>
        <radialGradient id="lamp-light" cy="0.4" r="0.75">
          <stop stopColor="#ffd9a8" stopOpacity="0.35" />
          <stop offset="1" stopOpacity="0.7" />
        </radialGradient>
      </defs>
      <rect width="390" height="844" fill="url(#bricks)" />
      <path d="M0 700l390-22v166H0z" fill="#23303f" />
      <path d="M-10 270l66-4 8 160-70 4z" fill="#dcc9a0" />
      <path d="M0 296l44-2M0 322l46-2M0 396l50-2" stroke="#b3392b" strokeWidth="13" />
      <path d="M10 650l190-10M32 650v76M180 642v74" stroke="#b98a45" strokeWidth="14" />
      <path d="M120 0v84M290 0v52M352 0v300" stroke="#171717" strokeWidth="5" />
      <path d="M76 112a44 34 0 0 1 88 0zM252 76a38 28 0 0 1 76 0z" fill="#171717" />
      <path d="M84 114h72M260 78h60" stroke="#fff4dd" strokeWidth="13" strokeLinecap="round" />
      <rect x="308" y="290" width="92" height="320" rx="30" fill="#8f1d1a" />
      <rect x="308" y="480" width="92" height="38" fill="#d9d4cc" />
      <rect width="390" height="844" fill="url(#lamp-light)" />
    </svg>
  );
}
