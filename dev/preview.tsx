import { registerRootComponent } from "expo";
import { App } from "@/app/App";
import { resolveLanguage } from "@/i18n/language";
import { createPreviewServices } from "./create-preview-services";
import { injectFault } from "./faults";
import { storeSample } from "./samples/samples";
import { createBrowserKeyValueStore } from "./stand-ins/key-value-store";

/** `?sample=<name>` replaces the stored data, and `?fault=<name>` makes one service fail. */
async function startPreview(): Promise<void> {
	const url = new URL(window.location.href);
	const sampleName = url.searchParams.get("sample");
	const faultName = url.searchParams.get("fault");
	const keyValueStore = createBrowserKeyValueStore();
	const services = createPreviewServices(keyValueStore);

	if (sampleName) {
		await storeSample(
			sampleName,
			resolveLanguage("system", services.appHost.getLanguageCodes()),
			keyValueStore,
		);
	}
	if (faultName) await injectFault(faultName, { services, keyValueStore });
	// Without the parameters, a reload behaves like a restart of the app.
	window.history.replaceState(null, "", url.pathname);
	registerRootComponent(() => <App services={services} />);
}

void startPreview();
