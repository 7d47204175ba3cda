import type { ReactNode } from "react";
import { CardRow } from "@/components/programme/CardRow";
import { AppText } from "@/components/ui/AppText";
import { ListHeader } from "@/components/ui/ListHeader";
import { ListRow } from "@/components/ui/ListRow";
import { usePalette } from "@/hooks/use-palette";
import type { PreviewRow } from "./describe-preview";

export function PreviewListRow({ row }: { row: PreviewRow }): ReactNode {
	const palette = usePalette();
	if (row.kind === "header") return <ListHeader title={row.title} details={row.details} />;
	if (row.kind !== "card") {
		return (
			<ListRow
				title={row.title}
				details={row.details}
				isMuted={row.kind === "omitted"}
				stripeColour={row.kind === "refused" ? palette.error : undefined}
			/>
		);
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
