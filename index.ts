import { registerRootComponent } from "expo";
import { createElement, type ReactElement } from "react";
import { App } from "@/app/App";
import { createDeviceServices } from "@/services/device/create-device-services";

const services = createDeviceServices();

function Root(): ReactElement {
	return createElement(App, { services });
}

registerRootComponent(Root);
