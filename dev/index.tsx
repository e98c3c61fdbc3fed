import "@expo/metro-runtime";
import "../global.css";

import { registerRootComponent } from "expo";
import { Suspense, use, type ReactElement } from "react";

import { App } from "~/App";
import { migrateDatabase } from "~/lib/database/migrations";
import { updateSettings } from "~/lib/settings/settings";
import type { Services } from "~/services/services";

import { ControlPanel } from "./control-panel/ControlPanel";
import { createDevServices } from "./createDevServices";
import { createFakeServices } from "./fakes/createFakeServices";
import { getLaunchOptions, installTestHooks } from "./testHooks";

const launchOptions = getLaunchOptions();
const fakes = createFakeServices(launchOptions);

async function prepareServices(): Promise<Services> {
  const services = await createDevServices(fakes);
  if (!launchOptions.hasExamples) {
    await migrateDatabase(services.database);
    await updateSettings(services.database, { hasInstalledExamples: true });
  }
  installTestHooks(services, fakes);
  return services;
}

const servicesPromise = prepareServices();

function DevApp(): ReactElement {
  const services = use(servicesPromise);
  return (
    <>
      <App services={services} />
      {launchOptions.hasControlPanel && <ControlPanel fakes={fakes} services={services} />}
    </>
  );
}

function Root(): ReactElement {
  return (
    <Suspense>
      <DevApp />
    </Suspense>
  );
}

registerRootComponent(Root);
