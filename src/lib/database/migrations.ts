import type { Database } from "~/services/database";

const POSITION_COLUMNS = "x REAL NOT NULL, y REAL NOT NULL, z REAL NOT NULL";
const SCAN_ID_COLUMN = "scanId TEXT NOT NULL REFERENCES scans (id) ON DELETE CASCADE";

/** Entry n upgrades schema version n to n + 1. A released entry never changes: append a new one. */
const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE projects (
    id TEXT PRIMARY KEY, name TEXT NOT NULL, createdAt TEXT NOT NULL, isExample INTEGER NOT NULL,
    clientName TEXT NOT NULL, reportNotes TEXT NOT NULL
  );
  CREATE TABLE scans (
    id TEXT PRIMARY KEY, projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    mode TEXT NOT NULL, name TEXT NOT NULL, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL,
    state TEXT NOT NULL, isExample INTEGER NOT NULL, wasOffWifi INTEGER NOT NULL,
    revision INTEGER NOT NULL, paletteId TEXT NOT NULL, customHue REAL NOT NULL,
    colorMin REAL NOT NULL, colorMax REAL NOT NULL, invert INTEGER NOT NULL,
    heatmapOpacity REAL NOT NULL, visibleLayers TEXT NOT NULL, filterApId TEXT
  );
  CREATE INDEX scansByProject ON scans (projectId);
  CREATE TABLE floorPlans (
    id TEXT PRIMARY KEY, ${SCAN_ID_COLUMN} UNIQUE, imageUri TEXT NOT NULL,
    widthPx INTEGER NOT NULL, heightPx INTEGER NOT NULL, metersPerPx REAL NOT NULL,
    refLineJson TEXT NOT NULL, originX REAL NOT NULL, originY REAL NOT NULL,
    rotationDeg REAL NOT NULL
  );
  CREATE TABLE accessPoints (
    id TEXT PRIMARY KEY, floorPlanId TEXT NOT NULL REFERENCES floorPlans (id) ON DELETE CASCADE,
    number INTEGER NOT NULL, name TEXT NOT NULL, x REAL NOT NULL, y REAL NOT NULL,
    bssids TEXT NOT NULL, ssid TEXT
  );
  CREATE INDEX accessPointsByFloorPlan ON accessPoints (floorPlanId);
  CREATE TABLE readings (
    id TEXT PRIMARY KEY, ${SCAN_ID_COLUMN}, t TEXT NOT NULL, dbm INTEGER NOT NULL, ssid TEXT,
    bssid TEXT, ${POSITION_COLUMNS}, apId TEXT REFERENCES accessPoints (id) ON DELETE SET NULL
  );
  CREATE INDEX readingsByScan ON readings (scanId, t);
  CREATE INDEX readingsByAccessPoint ON readings (apId);
  CREATE TABLE noSignalMarkers (
    id TEXT PRIMARY KEY, ${SCAN_ID_COLUMN}, t TEXT NOT NULL, ${POSITION_COLUMNS}
  );
  CREATE INDEX noSignalMarkersByScan ON noSignalMarkers (scanId);
  CREATE TABLE trailPoints (
    ${SCAN_ID_COLUMN}, t TEXT NOT NULL, segmentIndex INTEGER NOT NULL, ${POSITION_COLUMNS}
  );
  CREATE INDEX trailPointsByScan ON trailPoints (scanId, t);
  CREATE TABLE photos (
    id TEXT PRIMARY KEY, ${SCAN_ID_COLUMN}, t TEXT NOT NULL, uri TEXT NOT NULL, ${POSITION_COLUMNS}
  );
  CREATE INDEX photosByScan ON photos (scanId);
  CREATE TABLE pointCloudChunks (
    ${SCAN_ID_COLUMN}, "index" INTEGER NOT NULL, fileUri TEXT NOT NULL,
    pointCount INTEGER NOT NULL, PRIMARY KEY (scanId, "index")
  );
  CREATE TABLE terrainMeshes (${SCAN_ID_COLUMN} PRIMARY KEY, fileUri TEXT NOT NULL);
  CREATE TABLE scanSummaries (
    ${SCAN_ID_COLUMN} PRIMARY KEY, cacheKey TEXT NOT NULL, coverage REAL,
    surveyedAreaM2 REAL NOT NULL, thumbnailJson TEXT NOT NULL
  );
  CREATE TABLE speedResults (
    id TEXT PRIMARY KEY, at TEXT NOT NULL, downMbps REAL NOT NULL, upMbps REAL NOT NULL,
    latencyMs REAL NOT NULL, ssid TEXT, isMobileData INTEGER NOT NULL
  );
  CREATE TABLE entitlement (id INTEGER PRIMARY KEY CHECK (id = 1), pro INTEGER NOT NULL);
  INSERT INTO entitlement VALUES (1, 0);
  CREATE TABLE counters (name TEXT PRIMARY KEY, value INTEGER NOT NULL);
  CREATE TABLE settings (name TEXT PRIMARY KEY, valueJson TEXT NOT NULL);
  `,
];

/** Configures the connection and upgrades the schema to the current version. */
export async function migrateDatabase(database: Database): Promise<void> {
  await database.execute("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;");
  await database.runTransaction(async (transaction) => {
    const [row] = await transaction.getAll<{ user_version: number }>("PRAGMA user_version");
    const storedVersion = row?.user_version ?? 0;
    if (storedVersion > MIGRATIONS.length) {
      throw new Error(
        `Database schema version ${storedVersion} is newer than supported version ${MIGRATIONS.length}.`,
      );
    }
    if (storedVersion === MIGRATIONS.length) return;
    for (const migration of MIGRATIONS.slice(storedVersion)) await transaction.execute(migration);
    await transaction.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
