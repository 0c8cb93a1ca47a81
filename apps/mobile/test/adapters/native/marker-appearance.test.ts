import { getMarkerAppearance } from "@/adapters/native/marker-appearance";

// Jest otherwise turns every image into the same asset id.
jest.mock("../../../assets/map/pin.png", () => "pin");
jest.mock("../../../assets/map/pin-selected.png", () => "selected pin");
jest.mock("../../../assets/map/cluster-9.png", () => "9");
jest.mock("../../../assets/map/cluster-10.png", () => "10+");
jest.mock("../../../assets/map/cluster-100.png", () => "100+");

const MARKER = { id: "1", lat: 30, lng: 31, accessibilityLabel: "Marker" };

it.each([
  { fields: {}, expected: "pin" },
  { fields: { isSelected: true }, expected: "selected pin" },
  { fields: { clusterSize: 9 }, expected: "9" },
  { fields: { clusterSize: 10 }, expected: "10+" },
  { fields: { clusterSize: 19 }, expected: "10+" },
  { fields: { clusterSize: 2000 }, expected: "100+" },
])("uses the $expected image for a marker with $fields", ({ fields, expected }) => {
  expect(getMarkerAppearance({ ...MARKER, ...fields }).image).toBe(expected);
});
