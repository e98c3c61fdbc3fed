import { act, fireEvent, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { buildScanMap } from "~/lib/map/buildScanMap";

import {
  buildAccessPoint,
  buildReading,
  buildScan,
  buildScanContent,
} from "../../../test/builders/records";
import { createTestServices } from "../../../test/support/createTestServices";
import { advanceTime, press, renderComponent } from "../../../test/support/render";
import { layOutViewport, pinchViewport } from "../../../test/support/viewport";
import { ViewportControls } from "./ViewportControls";
import { MapView } from "./MapView";
import { StaticMap } from "./StaticMap";
import { useViewport } from "./useViewport";

const HIDDEN = { includeHiddenElements: true };
const ALL_LAYERS = ["heatmap", "plan", "readings", "trail", "photos", "dimensions"];

function buildReadings(count) {
  return Array.from({ length: count }, (_, index) =>
    buildReading({ x: (index * 0.618) % 25, y: (index * 0.4142) % 10 }),
  );
}

function InteractiveMap({ description }) {
  const viewport = useViewport(description.bounds);
  return (
    <MapView description={description} viewport={viewport} summary="Mostly good.">
      <ViewportControls viewport={viewport} />
    </MapView>
  );
}

async function renderScan(overrides, createElement) {
  jest.useRealTimers();
  const scan = buildScan({ visibleLayers: ALL_LAYERS });
  const content = buildScanContent({ scan, readings: buildReadings(3), ...overrides });
  const { description } = await buildScanMap(content, { targetDbm: -67 });
  const services = await createTestServices({
    scans: [{ ...content, readings: [] }],
    settings: { unitSystem: "metric" },
  });
  await renderComponent(services, createElement(description));
}

async function renderMap(overrides) {
  await renderScan(overrides, (description) => <InteractiveMap description={description} />);
  await layOutViewport();
}

function findHostElements(typePrefix) {
  return screen.UNSAFE_root.findAll(
    ({ type }) => typeof type === "string" && type.startsWith(typePrefix),
  );
}

describe("MapView", () => {
  it("has as many SVG elements for 100,000 readings as for 3", async () => {
    await renderMap();
    const elementCount = findHostElements("RNSVG").length;
    screen.unmount();
    await renderMap({ readings: buildReadings(100_000) });
    expect(findHostElements("RNSVG")).toHaveLength(elementCount);
  });

  it("draws the heatmap as one image", async () => {
    await renderMap();
    expect(findHostElements("RNSVGImage")).toHaveLength(1);
  });

  it("keeps every SVG near the size of the view at the closest zoom", async () => {
    await renderMap();
    await pinchViewport({ x: 200, y: 300 }, 50);
    const widths = findHostElements("RNSVGSvgView").map(({ props }) => props.bbWidth);
    expect(Math.max(...widths)).toBeLessThan(600);
  });

  it("multiplies the heatmap onto the plan", async () => {
    await renderMap();
    expect(StyleSheet.flatten(screen.getByTestId("map-raster").props.style).mixBlendMode).toBe(
      "multiply",
    );
  });

  it("numbers a crowded access point only once the zoom gives it room", async () => {
    const accessPoints = [71, 72].map((number, index) =>
      buildAccessPoint({ number, x: 12 + index }),
    );
    await renderMap({ accessPoints });
    expect(screen.queryByText("72", HIDDEN)).toBeNull();
    await pinchViewport({ x: 200, y: 300 }, 3);
    expect(screen.getByText("72", HIDDEN)).toBeTruthy();
  });

  it("labels the dimension lines", async () => {
    await renderMap();
    expect(screen.getAllByText(/^(25|10) m$/, HIDDEN)).toHaveLength(2);
  });

  it("updates the scale bar with the zoom, and restores it with Fit", async () => {
    await renderMap();
    await pinchViewport({ x: 200, y: 300 }, 4);
    expect(screen.getByLabelText("Scale bar, 1 m")).toBeOnTheScreen();
    await press("Fit to screen");
    expect(screen.getByLabelText("Scale bar, 5 m")).toBeOnTheScreen();
  });

  it("has a spoken summary", async () => {
    await renderMap();
    const name = "Signal map with 3 readings and 0 access points. Mostly good.";
    expect(screen.getByRole("img", { name })).toBeOnTheScreen();
  });

  it("zooms through a screen reader's action", async () => {
    await renderMap();
    fireEvent(screen.getByRole("img"), "accessibilityAction", {
      nativeEvent: { actionName: "zoomIn" },
    });
    expect(screen.getByLabelText("Scale bar, 2 m")).toBeOnTheScreen();
  });
});

describe("StaticMap for a snapshot", () => {
  async function renderSnapshotMap() {
    const onReady = jest.fn();
    await renderScan({}, (description) => (
      <StaticMap
        description={description}
        size={{ width: 300, height: 200 }}
        onReadyForSnapshot={onReady}
      />
    ));
    await advanceTime(500);
    return onReady;
  }

  it("masks the heatmap with the inlined plan", async () => {
    await renderSnapshotMap();
    const [maskImage] = findHostElements("RNSVGImage");
    expect(maskImage.props.src.uri).toMatch(/^data:image\/png;base64,/);
    expect(findHostElements("RNSVGMask")).toHaveLength(1);
  });

  it("is ready only when its images have loaded", async () => {
    const onReady = await renderSnapshotMap();
    expect(onReady).not.toHaveBeenCalled();
    for (const image of findHostElements("RNSVGImage")) act(() => image.props.onLoad());
    act(() =>
      screen.UNSAFE_root.find(({ props }) => props.onLoadEnd && props.uri).props.onLoadEnd(),
    );
    await advanceTime(200);
    expect(onReady).toHaveBeenCalledTimes(1);
  });

  it("is ready after a timeout if no load is reported", async () => {
    const onReady = await renderSnapshotMap();
    await advanceTime(3000);
    expect(onReady).toHaveBeenCalledTimes(1);
  });
});
