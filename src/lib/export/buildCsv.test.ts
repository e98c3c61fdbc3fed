import fc from "fast-check";
import { parse } from "papaparse";

import { i18n } from "~/locales/i18n";

import {
  buildAccessPoint,
  buildReading,
  buildScan,
  buildScanContent,
} from "../../../test/builders/records";
import { buildCsv } from "./buildCsv";
import { createProgress } from "./progress";

const t = i18n.getFixedT("en", ["scanExport", "common"]);
const viewerT = i18n.getFixedT("en", "viewer");

function exportCsv(content, isPro = true) {
  return buildCsv(buildScanContent(content), { t, viewerT, isPro }, createProgress());
}

async function exportRows(content, isPro) {
  const csv = await exportCsv(content, isPro);
  return parse(csv, { header: true, delimiter: ",", newline: "\r\n", skipEmptyLines: true });
}

const studio = buildAccessPoint({ id: "studio", name: "Studio" });

test("a reading becomes one row, with its position rounded to millimeters", async () => {
  const reading = buildReading({
    dbm: -61,
    bssid: "aa:bb:cc:00:11:22",
    x: 2.50049,
    y: -1.25,
    apId: "studio",
  });

  expect(await exportCsv({ accessPoints: [studio], readings: [reading] })).toBe(
    "\uFEFFtime,dbm,ssid,bssid,x_m,y_m,z_m,access_point\r\n" +
      "2027-01-08T10:00:00.000Z,-61,HomeNet,aa:bb:cc:00:11:22,2.5,-1.25,0,Studio\r\n",
  );
});

test.each(["🧊", "J & L", "a+b", "100%", 'Café, "5G"', "</script><b>"])(
  "the SSID %s is exported exactly",
  async (ssid) => {
    const { data } = await exportRows({ readings: [buildReading({ ssid })] });
    expect(data[0].ssid).toBe(ssid);
  },
);

test.each(["=1+1", "+1", "-1", "@SUM(A1)", "=1\n+1"])(
  "the name %j does not become a formula",
  async (name) => {
    const { data } = await exportRows({
      accessPoints: [{ ...studio, name }],
      readings: [buildReading({ ssid: name, apId: "studio" })],
    });
    expect(data[0]).toMatchObject({ ssid: `'${name}`, access_point: `'${name}`, dbm: "-60" });
  },
);

test("a reading without an SSID shows Unknown", async () => {
  const { data } = await exportRows({ readings: [buildReading({ ssid: null })] });
  expect(data[0].ssid).toBe("Unknown");
});

test("no SSID moves a value into another column", () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: "binary-ascii" }), async (ssid) => {
      const { data } = await exportRows({ readings: [buildReading({ ssid, x: 7 })] });
      expect(data.map((row) => row.x_m)).toEqual(["7"]);
    }),
  ));

test("a filter keeps its own readings and is named in a last column", async () => {
  const { data } = await exportRows({
    scan: buildScan({ filterApId: "studio" }),
    accessPoints: [studio],
    readings: [buildReading({ dbm: -40, apId: "studio" }), buildReading({ dbm: -80 })],
  });

  expect(data).toMatchObject([{ dbm: "-40", note: "Filter on: only readings taken on Studio" }]);
});

test("an example's rows are labelled as simulated", async () => {
  const { data } = await exportRows({
    scan: buildScan({ isExample: true }),
    readings: [buildReading()],
  });
  expect(data).toMatchObject([{ note: "Simulated example" }]);
});

test("the free notice line has as many columns as the header", async () => {
  const { errors } = await exportRows({ readings: [buildReading()] }, false);
  expect(errors).toEqual([]);
});

test("rows stay in order across batches", async () => {
  const readings = Array.from({ length: 4100 }, (_, x) => buildReading({ x }));
  const { data } = await exportRows({ readings });
  expect(data.map((row) => Number(row.x_m))).toEqual(readings.map(({ x }) => x));
});
