import { getScanContent } from "~/lib/database/scanContent";
import { CapReachedError } from "~/lib/entitlements/caps";

import {
  buildAccessPoint,
  buildFloorPlan,
  buildReading,
  buildScan,
  buildScanContent,
} from "../../../test/builders/records";
import { createTestServices } from "../../../test/support/createTestServices";
import { attachPlan, createPlanScan, detachPlan, realignPlan, rescalePlan } from "./planStorage";

const NAMES = { name: "Ground floor", defaultProjectName: "My project" };
const SCALE = {
  metersPerPx: 0.05,
  referenceLine: { start: { x: 0, y: 0 }, end: { x: 200, y: 0 }, lengthM: 10 },
};
const PLACEMENT = { originX: -3, originY: 2, rotationDeg: 30, metersPerPx: 0.04 };

async function writePlan({ fileStorage }, content = "image") {
  await fileStorage.writeFile("tmp/plan.png", content);
  return { image: { imagePath: "tmp/plan.png", widthPx: 1000, heightPx: 400 }, scale: SCALE };
}

describe("createPlanScan", () => {
  it("keeps each scan's own image when two files have the same name", async () => {
    const services = await createTestServices();
    const firstScanId = await createPlanScan(services, await writePlan(services, "first"), NAMES);
    await createPlanScan(services, await writePlan(services, "second"), NAMES);

    const { floorPlan } = await getScanContent(services.database, firstScanId);
    expect(new TextDecoder().decode(await services.fileStorage.readBytes(floorPlan.imageUri))).toBe(
      "first",
    );
  });

  it("leaves only the draft's file at the cap", async () => {
    const scans = ["scan1", "scan2"].map((id) => buildScanContent({ scan: buildScan({ id }) }));
    const services = await createTestServices({ scans });
    const plan = await writePlan(services);
    const expectedPaths = [...services.fileStorage.files.keys()];

    await expect(createPlanScan(services, plan, NAMES)).rejects.toThrow(CapReachedError);
    expect([...services.fileStorage.files.keys()]).toEqual(expectedPaths);
  });
});

describe("rescalePlan", () => {
  const position = { scanId: "scan1", t: "2027-01-08T10:00:00.000Z", x: 2.5, y: 1.25, z: 0 };
  const content = buildScanContent({
    readings: [buildReading(position)],
    accessPoints: [buildAccessPoint({ x: 2.5, y: 1.25 })],
    noSignalMarkers: [{ id: "marker1", ...position }],
    photos: [{ id: "photo1", uri: "scans/scan1/photo.jpg", ...position }],
  });

  it.each(["readings", "accessPoints", "noSignalMarkers", "photos"])(
    "keeps %s on the same plan pixel",
    async (field) => {
      const { database } = await createTestServices({ scans: [content] });
      await rescalePlan(database, content.floorPlan, SCALE);

      const { floorPlan, [field]: records } = await getScanContent(database, "scan1");
      expect([records[0].x / floorPlan.metersPerPx, records[0].y / floorPlan.metersPerPx]).toEqual([
        100, 50,
      ]);
    },
  );

  it("leaves other scans alone", async () => {
    const otherContent = buildScanContent({
      scan: buildScan({ id: "scan2" }),
      readings: [buildReading({ scanId: "scan2" })],
    });
    const { database } = await createTestServices({ scans: [content, otherContent] });
    await rescalePlan(database, content.floorPlan, SCALE);

    expect(await getScanContent(database, "scan2")).toEqual(otherContent);
  });
});

describe("a plan on an AR scan", () => {
  const scan = buildScan({ mode: "heatmap", visibleLayers: ["heatmap"] });
  const floorPlan = buildFloorPlan();
  const readings = [buildReading()];

  it("is attached with its layer turned on", async () => {
    const services = await createTestServices({ scans: [buildScanContent({ scan })] });
    await attachPlan(services, scan, await writePlan(services), PLACEMENT);

    expect(await getScanContent(services.database, scan.id)).toMatchObject({
      floorPlan: PLACEMENT,
      scan: { visibleLayers: ["heatmap", "plan"] },
    });
  });

  it("is realigned without moving a reading", async () => {
    const { database } = await createTestServices({
      scans: [buildScanContent({ scan, floorPlan, readings })],
    });
    await realignPlan(database, scan, floorPlan.id, PLACEMENT);

    expect(await getScanContent(database, scan.id)).toMatchObject({
      floorPlan: PLACEMENT,
      readings,
    });
  });

  it("is detached together with its image", async () => {
    const services = await createTestServices({
      scans: [buildScanContent({ scan, floorPlan, readings })],
    });
    await detachPlan(services, floorPlan);

    expect(await getScanContent(services.database, scan.id)).toMatchObject({
      floorPlan: null,
      readings,
    });
    expect(services.fileStorage.files.has(floorPlan.imageUri)).toBe(false);
  });
});
