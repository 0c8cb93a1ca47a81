import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { isRunningInExpoGo } from "expo";
import { createRef } from "react";
import { Image, Platform } from "react-native";
import LibraryMapView, { Marker } from "react-native-maps";
import type { MapHandle, MapViewProps } from "@/adapters/maps";
import { createNativeMaps } from "@/adapters/native/native-maps";
import { NativeMapView } from "@/adapters/native/NativeMapView";

jest.mock("expo", () => ({ isRunningInExpoGo: jest.fn(() => false) }));
jest.mock("react-native-maps", () => ({ __esModule: true, default: "MapView", Marker: "Marker" }));

const REGION = { lat: 30, lng: 31, latDelta: 0.1, lngDelta: 0.2 };
const LIBRARY_REGION = { latitude: 30, longitude: 31, latitudeDelta: 0.1, longitudeDelta: 0.2 };
const MARKER = { id: "gym-1", lat: 30, lng: 31, accessibilityLabel: "Nile Boxing Club" };
const coordinate = { latitude: 30.5, longitude: 31.5 };

function renderMap(props: Partial<MapViewProps> = {}, { hasIosMapKey = true } = {}) {
  const { MapView } = createNativeMaps({ hasAndroidMapKey: true, hasIosMapKey });
  if (!MapView) throw new Error("createNativeMaps returned no MapView.");
  render(<MapView initialRegion={REGION} markers={[MARKER]} colorScheme="dark" {...props} />);
  return { map: screen.UNSAFE_getByType(LibraryMapView), marker: screen.UNSAFE_getByType(Marker) };
}

afterEach(() => jest.restoreAllMocks());

it("has no MapView on Android without an Android key", () => {
  jest.replaceProperty(Platform, "OS", "android");

  expect(createNativeMaps({ hasAndroidMapKey: false, hasIosMapKey: true }).MapView).toBeNull();
});

it.each([
  { hasIosMapKey: true, isExpoGo: false, provider: "google" },
  { hasIosMapKey: true, isExpoGo: true, provider: undefined },
  { hasIosMapKey: false, isExpoGo: false, provider: undefined },
])(
  "uses provider $provider on iOS with hasIosMapKey $hasIosMapKey and isExpoGo $isExpoGo",
  ({ hasIosMapKey, isExpoGo, provider }) => {
    jest.mocked(isRunningInExpoGo).mockReturnValue(isExpoGo);

    expect(renderMap({}, { hasIosMapKey }).map.props.provider).toBe(provider);
  },
);

it("defers moveToRegion until the map is ready", () => {
  const ref = createRef<MapHandle>();
  const animateToRegion = jest.fn();
  const { map } = renderMap({ ref });
  map.props.ref.current = { animateToRegion };

  act(() => ref.current?.moveToRegion(REGION));
  expect(animateToRegion).not.toHaveBeenCalled();

  fireEvent(map, "mapReady");
  expect(animateToRegion).toHaveBeenCalledWith(LIBRARY_REGION);
});

it("reports the region when a movement ends", () => {
  const onRegionChange = jest.fn();

  fireEvent(renderMap({ onRegionChange }).map, "regionChangeComplete", LIBRARY_REGION);

  expect(onRegionChange).toHaveBeenCalledWith(REGION);
});

it("reports the coordinates of a press on the map", () => {
  const onPress = jest.fn();

  fireEvent.press(renderMap({ onPress }).map, { nativeEvent: { coordinate } });

  expect(onPress).toHaveBeenCalledWith({ lat: 30.5, lng: 31.5 });
});

it("does not report a marker press as a press on the map", () => {
  const onPress = jest.fn();

  fireEvent.press(renderMap({ onPress }).map, {
    nativeEvent: { action: "marker-press", coordinate },
  });

  expect(onPress).not.toHaveBeenCalled();
});

it("reports the id of a pressed marker", () => {
  const onMarkerPress = jest.fn();

  fireEvent.press(renderMap({ onMarkerPress }).marker);

  expect(onMarkerPress).toHaveBeenCalledWith("gym-1");
});

it("reports the coordinates at which a marker drag ends", () => {
  const onMarkerDragEnd = jest.fn();

  fireEvent(renderMap({ onMarkerDragEnd }).marker, "dragEnd", { nativeEvent: { coordinate } });

  expect(onMarkerDragEnd).toHaveBeenCalledWith({ lat: 30.5, lng: 31.5 });
});

it("hides Android's directions toolbar", () => {
  expect(renderMap().map).toHaveProp("toolbarEnabled", false);
});

it("draws a marker on iOS with a child image instead of the image prop", () => {
  const { marker } = renderMap();

  expect(marker.findByType(Image).props.source).toBeDefined();
  expect(marker).not.toHaveProp("image");
});

it("draws a marker on Android with the image prop instead of a child", () => {
  jest.replaceProperty(Platform, "OS", "android");

  const { marker } = renderMap();

  expect(marker).toHaveProp("image");
  expect(marker).toBeEmptyElement();
});

describe("the order of the map's children", () => {
  function buildMap(ids: string[], selectedId?: string) {
    const markers = ids.map((id) => ({
      ...MARKER,
      id,
      accessibilityLabel: id,
      isSelected: id === selectedId,
    }));
    return (
      <NativeMapView
        provider="google"
        initialRegion={REGION}
        markers={markers}
        colorScheme="dark"
      />
    );
  }

  function getMarkerLabels() {
    return screen.UNSAFE_getAllByType(Marker).map(({ props }) => props.accessibilityLabel);
  }

  it("keeps the mounted markers in order and appends a new one", () => {
    render(buildMap(["a", "b", "c"]));

    screen.rerender(buildMap(["d", "c", "a"]));

    expect(getMarkerLabels()).toEqual(["a", "c", "d"]);
  });

  it("appends a marker when it becomes selected", () => {
    render(buildMap(["a", "b"]));

    screen.rerender(buildMap(["a", "b"], "a"));

    expect(getMarkerLabels()).toEqual(["b", "a"]);
  });
});
