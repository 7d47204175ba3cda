import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ThemeHeading } from "@/components/timer/ThemeHeading";
import { formatTurnDetails } from "@/domain/quick-improv/run-labels";
import type { QuickRun } from "@/models/session";

/** The theme being played, with the players of the turn, the category and the suggestions. */
export function RunHeading({ run }: { run: QuickRun }): ReactNode {
	const { t } = useTranslation();
	return (
		<ThemeHeading themeText={run.themeText} details={formatTurnDetails(run, run.turnIndex, t)} />
	);
}
