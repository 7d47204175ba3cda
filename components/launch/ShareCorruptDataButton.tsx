import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { useServices } from "@/contexts/services-context";
import { toCalendarDate } from "@/domain/dates";
import type { CorruptDocument } from "@/services/repository";

/** Shares one JSON object with the stored text of each of `documents`, by key. */
export function ShareCorruptDataButton({ documents }: { documents: CorruptDocument[] }): ReactNode {
	const { t } = useTranslation();
	const { fileExporter } = useServices();
	const [status, setStatus] = useState<"idle" | "sharing" | "failed">("idle");

	function shareDocuments(): void {
		// On Android a second concurrent share throws.
		if (status === "sharing") return;
		setStatus("sharing");
		const baseName = t("storage.copyFileName", { date: toCalendarDate(Date.now()) });
		const textsByKey = Object.fromEntries(documents.map(({ key, text }) => [key, text]));
		fileExporter.shareText(baseName, "json", JSON.stringify(textsByKey)).then(
			() => setStatus("idle"),
			() => setStatus("failed"),
		);
	}

	return (
		<>
			<ActionButton
				variant="text"
				icon="export-variant"
				label={t("storage.shareCopy")}
				isLoading={status === "sharing"}
				onPress={shareDocuments}
			/>
			{status === "failed" && <Callout severity="error" message={t("export.failed")} />}
		</>
	);
}
