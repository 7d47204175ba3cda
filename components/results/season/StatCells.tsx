import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import type { SizedColumn } from "@/hooks/results/use-sized-columns";
import { usePalette } from "@/hooks/use-palette";
import { FONT_FAMILY, SPACING, STROKE } from "@/theme/tokens";

interface StatHeaderProps<Item> {
	title: string;
	columns: SizedColumn<Item>[];
}

/** Hidden from screen readers, since each cell has its column's label. */
export function StatHeader<Item>({ title, columns }: StatHeaderProps<Item>): ReactNode {
	const palette = usePalette();
	return (
		<Row
			aria-hidden
			style={{
				gap: 0,
				paddingVertical: SPACING.sm,
				borderBottomWidth: STROKE.hairline,
				borderColor: palette.divider,
			}}
		>
			<AppText variant="bodyMedium" isMuted style={{ flex: 1 }}>
				{title}
			</AppText>
			{columns.map(({ shortLabel, width }) => (
				<AppText key={shortLabel} variant="bodyMedium" isMuted isCentred style={{ width }}>
					{shortLabel}
				</AppText>
			))}
		</Row>
	);
}

interface StatCellsProps<Item> {
	item: Item;
	columns: SizedColumn<Item>[];
}

export function StatCells<Item>({ item, columns }: StatCellsProps<Item>): ReactNode {
	const { t } = useTranslation();
	return (
		<Row style={{ gap: 0, marginLeft: "auto" }}>
			{columns.map(({ label, formatValue, isEmphasised, width }) => (
				<AppText
					key={label}
					isCentred
					isMuted={formatValue(item) === "0"}
					aria-label={t("documents.field", { label, value: formatValue(item) })}
					style={[
						{ width, fontVariant: ["tabular-nums"] },
						isEmphasised && { fontFamily: FONT_FAMILY.semibold },
					]}
				>
					{formatValue(item)}
				</AppText>
			))}
		</Row>
	);
}
