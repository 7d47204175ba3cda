import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { AppText } from "@/components/ui/AppText";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Callout } from "@/components/ui/Callout";
import { ListHeader } from "@/components/ui/ListHeader";
import { ListRow } from "@/components/ui/ListRow";
import { Panel } from "@/components/ui/Panel";
import { VirtualList } from "@/components/ui/VirtualList";
import type { ThemeListOptions } from "@/domain/import-export/import/parse-theme-list";
import { joinDetails } from "@/domain/labels";
import { useLayout } from "@/hooks/use-layout";
import { usePageStyle } from "@/hooks/use-page-style";
import { usePalette } from "@/hooks/use-palette";
import { translateMessage } from "@/i18n/message";
import type { ImportPreview } from "@/store/import-export/import-actions";
import { BANK_LIMIT_MESSAGES } from "@/store/themes/bank-updates";
import { SPACING } from "@/theme/tokens";
import { ImportOptionFields } from "./ImportOptionFields";
import { type ImportListItem, listPreviewRows } from "./preview-rows";

interface ImportPreviewStepProps {
	preview: ImportPreview;
	onChangeOptions: (options: ThemeListOptions) => void;
	onCancel: () => void;
	onConfirm: () => void;
}

function PreviewListRow({
	row: { title, details, section, isHeader },
}: {
	row: ImportListItem;
}): ReactNode {
	const palette = usePalette();
	if (isHeader) return <ListHeader title={title} />;
	return (
		<ListRow
			title={title}
			details={details}
			isMuted={section === "duplicates"}
			stripeColour={section === "refused" ? palette.error : undefined}
		/>
	);
}

export function ImportPreviewStep({
	preview,
	onChangeOptions,
	onCancel,
	onConfirm,
}: ImportPreviewStepProps): ReactNode {
	const { t } = useTranslation();
	const { isTwoColumn } = useLayout();
	const pageStyle = usePageStyle();
	const { addedThemes, exceededLimit } = preview.plan;
	const rows = listPreviewRows(preview, t);
	const otherCounts = rows
		.filter((row) => row.isHeader && row.section !== "themes")
		.map((row) => row.title);

	const summary = (
		<View style={{ gap: SPACING.md }}>
			<Panel style={{ gap: 0 }}>
				<AppText role="heading" variant="headlineMedium">
					{addedThemes.length === 0
						? t("import.nothingNew")
						: t("import.toAdd", { count: addedThemes.length })}
				</AppText>
				{otherCounts.length > 0 && <AppText isMuted>{joinDetails(otherCounts)}</AppText>}
			</Panel>
			{exceededLimit && (
				<Callout
					severity="error"
					message={translateMessage(BANK_LIMIT_MESSAGES[exceededLimit], t)}
				/>
			)}
			{preview.list.format !== "json" && (
				<ImportOptionFields list={preview.list} onChange={onChangeOptions} />
			)}
		</View>
	);

	return (
		<ScreenLayout
			title={t("import.title")}
			subtitle={t("import.nothingStored")}
			sidePanel={isTwoColumn && summary}
			footer={
				<ButtonRow
					buttons={[
						{ label: t("actions.cancel"), onPress: onCancel },
						{
							label: t("import.confirm"),
							icon: "tray-arrow-down",
							variant: "filled",
							isDisabled: addedThemes.length === 0 || exceededLimit !== null,
							onPress: onConfirm,
						},
					]}
				/>
			}
		>
			<VirtualList
				data={rows}
				contentContainerStyle={pageStyle}
				ListHeaderComponent={isTwoColumn ? undefined : summary}
				renderItem={({ item }) => <PreviewListRow row={item} />}
			/>
		</ScreenLayout>
	);
}
