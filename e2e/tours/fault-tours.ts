import type { Tour } from "./tour";

const visitLaunchFaults: Tour = async ({ preview, sample, inspectState }) => {
	for (const fault of ["corrupt-data", "newer-data", "failed-read", "failed-storage"]) {
		await preview.open({ sample, fault });
		await inspectState(fault);
	}
	for (const fault of ["failed-write", "failed-background", "failed-sound", "timer-crash"]) {
		await preview.open({ sample, fault });
		await preview.press("home.drawTheme");
		await preview.press("quick.start");
		if (fault === "failed-sound") {
			await preview.press("actions.back");
			await preview.press("actions.back");
			await preview.press("settings.title");
			await preview.press("settings.testSound");
		}
		await inspectState(fault);
	}
};

const visitFileFaults: Tour = async ({ preview, sample, inspectState }) => {
	for (const fault of ["failed-export", "pending-files"]) {
		await preview.open({ sample, fault });
		await preview.openTab("Matches");
		await preview.getControl(/^(New Year friendly|Amical du Nouvel An)/).click();
		await preview.press("recap.exportPdf");
		await inspectState(fault);
	}
	await preview.press("actions.back");
	await preview.openTab("Themes");
	await preview.press("actions.more");
	await preview.press("import.themes.title");
	await preview.press("import.chooseFile");
	await inspectState("import-progress");

	await preview.open({ sample, fault: "denied-photos" });
	await preview.openTab("Matches");
	await preview.press("matchSettings.title");
	await preview.press("cardBacks.add");
	await preview.page.getByRole("alert").scrollIntoViewIfNeeded();
	await inspectState("denied-photos");
};

export const FAULT_TOURS = { "launch-faults": visitLaunchFaults, "file-faults": visitFileFaults };
