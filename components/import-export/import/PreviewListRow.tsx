import type { ReactNode } from "react";
import { CardRow } from "@/components/programme/CardRow";
import { ListHeader } from "@/components/ui/lists/ListHeader";
import { ListRow } from "@/components/ui/lists/ListRow";
import { AppText } from "@/components/ui/text/AppText";
import { usePalette } from "@/hooks/use-palette";
import type { PreviewRow } from "./preview-rows";

export function PreviewListRow({ row }: { row: PreviewRow }): ReactNode {
	const palette = usePalette();
	if (row.kind === "header") return <ListHeader title={row.title} details={row.details} />;
	if (row.kind === "added") {
		return <ListRow title={row.title} details={row.details} stripeColour={row.teamColour} />;
	}
	if (row.kind !== "card") {
		const emphasis = row.kind === "refused" ? { stripeColour: palette.error } : { isMuted: true };
		return <ListRow title={row.title} details={row.details} {...emphasis} />;
	}
	return (
		<CardRow card={row.card}>
			{row.warnings.map((warning) => (
				<AppText key={warning} variant="bodyMedium" colour={palette.warning}>
					{warning}
				</AppText>
			))}
		</CardRow>
	);
}
