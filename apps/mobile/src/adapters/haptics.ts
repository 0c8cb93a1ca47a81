export interface Haptics {
  playSelection: () => void;
  playOutcome: (outcome: "success" | "error") => void;
}
