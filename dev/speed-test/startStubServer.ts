/** Usage: tsx dev/speed-test/startStubServer.ts [--mbps 120] [--port 8787] */
import { parseArgs } from "node:util";

import { z } from "zod";

import { createStubServer } from "./createStubServer";

const optionsSchema = z.object({
  mbps: z.coerce.number().positive().default(120),
  /** dev/.env points the app at this port. */
  port: z.coerce.number().int().min(0).max(65_535).default(8787),
});

const { values } = parseArgs({ options: { mbps: { type: "string" }, port: { type: "string" } } });
const options = optionsSchema.parse(values);

void createStubServer(options).then(({ url }) =>
  console.log(`Speed-test stub at ${url}, throttled to ${options.mbps} Mbps.`),
);
