import { z } from "zod";

import { PALETTE_IDS, type ColorSettings } from "~/lib/database/records";
import type { SqlExecutor } from "~/services/database";

export const DEFAULT_COLOR_SETTINGS: ColorSettings = {
  paletteId: "signal",
  customHue: 195,
  colorMin: -90,
  colorMax: -30,
  invert: false,
};

export const DEFAULT_TARGET_DBM = -67;

export const colorSettingsSchema = z.object({
  paletteId: z.enum(PALETTE_IDS),
  customHue: z.number(),
  colorMin: z.number(),
  colorMax: z.number(),
  invert: z.boolean(),
});

/** `catch` supplies the default of a setting that was never stored. */
const settingsSchema = z.object({
  appearance: z.enum(["system", "light", "dark"]).catch("system"),
  /** Null follows the device's region. */
  unitSystem: z.enum(["metric", "imperial"]).nullable().catch(null),
  isHapticsEnabled: z.boolean().catch(true),
  targetDbm: z.number().int().catch(DEFAULT_TARGET_DBM),
  defaultColorSettings: colorSettingsSchema.catch(DEFAULT_COLOR_SETTINGS),
  /** Null uses the URL of the build configuration. */
  speedTestUrl: z.string().nullable().catch(null),
  surveyorName: z.string().catch(""),
  selectedProjectId: z.string().nullable().catch(null),
  /** Whether the user has turned on Android's own signal polling. */
  isSignalPollingEnabled: z.boolean().catch(false),
  hasReceivedSample: z.boolean().catch(false),
  hasSeenSurveyHint: z.boolean().catch(false),
  hasSeenCaptureHint: z.boolean().catch(false),
  hasSeenArCoreNotice: z.boolean().catch(false),
  hasSeenBackupNotice: z.boolean().catch(false),
  hasInstalledExamples: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export async function getSettings(executor: SqlExecutor): Promise<Settings> {
  const rows = await executor.getAll<{ name: string; valueJson: string }>("SELECT * FROM settings");
  return settingsSchema.parse(
    Object.fromEntries(rows.map((row) => [row.name, JSON.parse(row.valueJson)])),
  );
}

export async function updateSettings(
  executor: SqlExecutor,
  changes: Partial<Settings>,
): Promise<void> {
  const rows = Object.entries(changes).map(([name, value]) => [name, JSON.stringify(value)]);
  await executor.run(
    "INSERT OR REPLACE INTO settings SELECT value ->> 0, value ->> 1 FROM json_each(?)",
    [JSON.stringify(rows)],
  );
}
