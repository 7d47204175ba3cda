import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { ListHeader } from "@/components/ui/ListHeader";
import { ListRow } from "@/components/ui/ListRow";
import {
	formatCardDetails,
	formatCardDuration,
	formatCardTheme,
	joinDetails,
} from "@/domain/labels";
import { usePalette } from "@/hooks/use-palette";
import type { PreviewRow } from "./describe-preview";

export function PreviewListRow({ row }: { row: PreviewRow }): ReactNode {
	const { t } = useTranslation();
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
		<ListRow
			title={formatCardTheme(row.card, t)}
			details={joinDetails([formatCardDetails(row.card, t), formatCardDuration(row.card, t)])}
			note={row.card.note}
		>
			{row.warnings.map((warning) => (
				<AppText key={warning} variant="bodyMedium" colour={palette.warning}>
					{warning}
				</AppText>
			))}
		</ListRow>
	);
}
