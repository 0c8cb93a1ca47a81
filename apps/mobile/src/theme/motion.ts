export const PRESSED_SCALE = 0.96;
export const PRESS_SPRING = { damping: 15, stiffness: 400, mass: 0.3 };
export const ENTER_DURATION_MS = 250;
export const PULSE_DURATION_MS = 800;
