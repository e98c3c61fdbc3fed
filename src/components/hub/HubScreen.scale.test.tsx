import { screen } from "@testing-library/react-native";

import { updateRecord } from "~/lib/database/recordQueries";
import { updateScanSummary } from "~/lib/scans/updateScanSummary";

import { buildReading, buildScan, buildScanContent } from "../../../test/builders/records";
import { createTestServices } from "../../../test/support/createTestServices";
import { advanceTime, renderApp } from "../../../test/support/render";

const TARGET_DBM = -67;

function createServicesWithScans(scanCount) {
  jest.useRealTimers();
  const scans = Array.from({ length: scanCount }, (_, index) =>
    buildScanContent({
      scan: buildScan({ id: `scan${index}`, name: `Floor ${index}` }),
      readings: [buildReading({ scanId: `scan${index}` })],
    }),
  );
  return createTestServices({ scans });
}

async function createSummarizedServices(scanCount) {
  const services = await createServicesWithScans(scanCount);
  for (let index = 0; index < scanCount; index++)
    await updateScanSummary(services, `scan${index}`, TARGET_DBM);
  return services;
}

/** Returns a list that receives the SQL of every later query, inside a transaction or not. */
function recordQueries(database) {
  const queries = [];
  const wrapGetAll =
    ({ getAll }) =>
    (sql, parameters) => {
      queries.push(sql);
      return getAll(sql, parameters);
    };
  const { runTransaction } = database;
  database.getAll = wrapGetAll(database);
  database.runTransaction = (operation) =>
    runTransaction((transaction) => operation({ ...transaction, getAll: wrapGetAll(transaction) }));
  return queries;
}

const countMatches = (queries, pattern) => queries.filter((sql) => pattern.test(sql)).length;
const READINGS_QUERY = /SELECT \* FROM readings/;

async function openHub(services) {
  const queries = recordQueries(services.database);
  await renderApp(services);
  await screen.findByText(/^COVERED\sof/, {}, { timeout: 30_000 });
  await advanceTime(1000);
  return queries;
}

describe("with 200 scans", () => {
  let services;
  beforeAll(async () => {
    services = await createSummarizedServices(200);
  });

  test("the hub loads no reading", async () => {
    const queries = await openHub(services);

    expect(countMatches(queries, READINGS_QUERY)).toBe(0);
  });

  test("the hub mounts only the cards near the top", async () => {
    await openHub(services);

    expect(screen.getAllByText(/^Floor \d+$/).length).toBeLessThan(50);
  });

  test("the hub loads only the thumbnails near the top", async () => {
    const queries = await openHub(services);

    expect(countMatches(queries, /SELECT thumbnailJson/)).toBeLessThan(50);
  });
});

test("missing summaries do not reload the list", async () => {
  const queries = await openHub(await createServicesWithScans(5));

  expect(countMatches(queries, /FROM scans WHERE projectId/)).toBe(1);
});

test("a new palette reloads the readings of its scan alone", async () => {
  const services = await createSummarizedServices(5);
  await updateRecord(services.database, "scans", "scan2", { paletteId: "thermal" });

  const queries = await openHub(services);

  expect(countMatches(queries, READINGS_QUERY)).toBe(1);
});
