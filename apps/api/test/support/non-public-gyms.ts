/** For `it.each`: every way in which a gym is not public, with the columns for `createGym`. */
export const NON_PUBLIC_GYMS = [
  ["draft", { status: "draft" }],
  ["hidden", { status: "hidden" }],
  [
    "suspended",
    { suspendedAt: new Date("2027-01-01T00:00:00Z"), suspensionReason: "Fake listing" },
  ],
] as const;
