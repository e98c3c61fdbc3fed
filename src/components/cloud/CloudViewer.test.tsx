import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { buildCloudScan, buildRoomPoints } from "../../../test/builders/pointCloud";
import { buildFloorPlan } from "../../../test/builders/records";
import { openModelViewer, openScanViewer, tapModel } from "../../../test/support/modelViewer";
import { advanceTime, press } from "../../../test/support/render";
import { dragGesture } from "../../../test/support/viewport";
import { PlanUnderlay } from "./PlanUnderlay";

const FLOOR_POINT = { x: 3, y: 0, z: 2 };

function buildRoomScan(contentOverrides = {}) {
  const { content, bytesByPath } = buildCloudScan({
    scan: { visibleLayers: ["heatmap", "dimensions", "trail", "photos", "plan"] },
  });
  return { content: { ...content, ...contentOverrides }, bytesByPath };
}

/** −45 dBm downstairs, and −80 dBm directly above. */
function buildTwoStoreyScan() {
  const storeys = [
    { y: 0, dbm: -45 },
    { y: 2.8, dbm: -80 },
  ];
  return buildCloudScan({
    chunks: storeys.map(({ y, dbm }) =>
      buildRoomPoints().map((point) => ({ ...point, y: point.y + y, dbm })),
    ),
    steps: storeys.flatMap((storey) => [1, 2, 3, 4].map((x) => ({ ...storey, x, z: 2 }))),
  });
}

function getTrailPath() {
  return screen.getByTestId("model-trail", { includeHiddenElements: true }).props.d;
}

describe("the camera", () => {
  test("orbits with a drag, and returns on Reset", async () => {
    await openModelViewer(buildRoomScan());
    const initialPath = getTrailPath();
    await dragGesture("model-pan", { x: 100, y: 100 }, { x: 180, y: 120 });
    expect(getTrailPath()).not.toBe(initialPath);
    await press("Reset view");
    expect(getTrailPath()).toBe(initialPath);
  });

  test("pans with a drag in the top view", async () => {
    const { locate } = await openModelViewer(buildRoomScan());
    await press("Top", "radio");
    await dragGesture("model-pan", { x: 100, y: 100 }, { x: 160, y: 100 });
    const { x, y } = locate(FLOOR_POINT, "top");
    await tapModel({ x: x + 60, y });
    expect(screen.getByText("−63 dBm")).toBeOnTheScreen();
  });

  test("zooms with a pinch", async () => {
    await openModelViewer(buildRoomScan());
    await press("Top", "radio");
    const getTrailWidth = () => {
      const coordinates = getTrailPath().match(/-?[\d.]+/g);
      return coordinates.at(-2) - coordinates[0];
    };
    const initialWidth = getTrailWidth();
    const focus = { focalX: 200, focalY: 250 };
    const events = [State.BEGAN, State.ACTIVE].map((state) => ({ ...focus, state, scale: 1 }));
    act(() =>
      fireGestureHandler(getByGestureTestId("model-pinch"), [...events, { ...focus, scale: 2 }]),
    );
    expect(getTrailWidth() / initialWidth).toBeCloseTo(2, 1);
  });
});

describe("tapping", () => {
  test("beside the model closes the popover", async () => {
    const { locate } = await openModelViewer(buildRoomScan());
    await tapModel(locate(FLOOR_POINT));
    expect(screen.getByText("Level with the start")).toBeOnTheScreen();
    await tapModel({ x: 1, y: 1 });
    expect(screen.queryByTestId("point-popover")).toBeNull();
  });

  test("picks nothing while the points are hidden", async () => {
    const { locate } = await openModelViewer(buildRoomScan());
    await press("Points", "checkbox");
    await tapModel(locate(FLOOR_POINT));
    expect(screen.queryByTestId("point-popover")).toBeNull();
  });

  test("two points with Measure shows the distance between them", async () => {
    const { locate } = await openModelViewer(buildRoomScan());
    await press("Top", "radio");
    await press("Measure");
    await tapModel(locate({ x: 1, y: 0, z: 1 }, "top"));
    await tapModel(locate({ x: 3, y: 0, z: 2.5 }, "top"));
    expect(screen.getByText("2.5 m")).toBeOnTheScreen();
  });
});

describe("layers", () => {
  test("dimension lines give the size of the room", async () => {
    await openModelViewer(buildRoomScan());
    for (const label of ["Length 6 m", "Width 4 m", "Height 2.5 m"])
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test("a photo marker opens its photo", async () => {
    const photo = {
      ...FLOOR_POINT,
      id: "photo1",
      scanId: "scan1",
      t: "2027-01-08T10:00:01.000Z",
      uri: "scans/scan1/photo.jpg",
    };
    await openModelViewer(buildRoomScan({ photos: [photo] }));
    await press("Photo 1");
    expect(screen.getByRole("heading", { name: "Photo 1" })).toBeOnTheScreen();
  });

  test("an attached plan shows in the top view only", async () => {
    await openModelViewer(buildRoomScan({ floorPlan: buildFloorPlan() }));
    expect(screen.UNSAFE_queryByType(PlanUnderlay)).toBeNull();
    await press("Top", "radio");
    expect(screen.UNSAFE_queryByType(PlanUnderlay)).not.toBeNull();
  });

  test("the details lead to attaching a plan", async () => {
    const { app } = await openModelViewer(buildRoomScan());
    await press("Show details");
    await press(/Attach a floor plan/);
    expect(app.getPathname()).toBe("/scan/scan1/align");
  });
});

describe("two storeys", () => {
  test("have a median each, and none together", async () => {
    await openModelViewer(buildTwoStoreyScan());
    await advanceTime(200);
    expect(screen.queryByLabelText(/^Median/)).toBeNull();
    await press("Storey 1", "radio");
    expect(await screen.findByLabelText("Median: −45")).toBeOnTheScreen();
    await press("Storey 2", "radio");
    expect(await screen.findByLabelText("Median: −80")).toBeOnTheScreen();
  });

  test("a smaller upper one has its own length", async () => {
    const upperPoints = buildRoomPoints({ length: 4.5 }).map((point) => ({
      ...point,
      y: point.y + 2.8,
    }));
    const steps = [0, 2.8].flatMap((y) => [1, 2, 3].map((x) => ({ x, y, z: 2, dbm: -60 })));
    await openModelViewer(buildCloudScan({ chunks: [buildRoomPoints(), upperPoints], steps }));
    await press("Storey 2", "radio");
    expect(screen.getByLabelText("Length: 4.5 m")).toBeOnTheScreen();
    expect(screen.getByLabelText("Length 4.5 m")).toBeOnTheScreen();
  });

  test("the lower one can be tapped once it is chosen", async () => {
    const { locate } = await openModelViewer(buildTwoStoreyScan());
    await press("Top", "radio");
    await press("Storey 1", "radio");
    await tapModel(locate(FLOOR_POINT, "top"));
    expect(screen.getByText("−45 dBm")).toBeOnTheScreen();
  });

  test("raising the bottom of the slice hides the lower floor", async () => {
    const { locate } = await openModelViewer(buildTwoStoreyScan());
    await press("Top", "radio");
    await press("Storey 1", "radio");
    await press("Height slice");
    const action = { nativeEvent: { actionName: "increment" } };
    fireEvent(screen.getByLabelText("Bottom of the slice"), "accessibilityAction", action);
    await tapModel(locate(FLOOR_POINT, "top"));
    expect(screen.queryByTestId("point-popover")).toBeNull();
  });
});

describe("incomplete scans", () => {
  test("a missing chunk gets a message, and the rest opens", async () => {
    const scan = buildCloudScan({ chunks: [buildRoomPoints(), buildRoomPoints()] });
    delete scan.bytesByPath[scan.content.pointCloudChunks[0].fileUri];
    await openModelViewer(scan);
    expect(screen.getByText(/One file of this scan is missing or damaged/)).toBeOnTheScreen();
    expect(screen.getByRole("img", { name: /6 m long/ })).toBeOnTheScreen();
  });

  test("without any of its files, a scan says that its readings are safe", async () => {
    await openScanViewer({ ...buildRoomScan(), bytesByPath: {} });
    expect(await screen.findByText(/The readings are safe/)).toBeOnTheScreen();
  });

  test("without points, a scan says how to capture them", async () => {
    await openScanViewer(buildCloudScan({ chunks: [] }));
    expect(await screen.findByText("No points were captured")).toBeOnTheScreen();
  });
});
