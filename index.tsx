import "@expo/metro-runtime";
import "./global.css";

import { registerRootComponent } from "expo";
import type { ReactElement } from "react";

import { App } from "~/App";
import { createDeviceServices } from "~/device/createDeviceServices";

const services = createDeviceServices();

function Root(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(Root);
