import { usePreventRemove } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { VirtualList } from "@/components/ui/lists/VirtualList";
import { AppText } from "@/components/ui/text/AppText";
import type { TableOptions } from "@/domain/import-export/import/table/read-table";
import type { PreviewStep } from "@/hooks/import-export/use-import-preview";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useLayout } from "@/hooks/use-layout";
import { usePageStyle } from "@/hooks/use-page-style";
import { usePalette } from "@/hooks/use-palette";
import { SPACING, STROKE } from "@/theme/tokens";
import { describePreview } from "./describe-preview";
import { ImportGrid } from "./ImportGrid";
import { ImportOptionFields } from "./ImportOptionFields";
import { PreviewListRow } from "./PreviewListRow";

/** Beside the list, the grid needs the larger part of the width. */
const SUMMARY_WIDTH_SHARE = { phone: 1.3, tablet: 1.7 };

interface ImportPreviewStepProps {
	step: PreviewStep;
	onChangeOptions: (options: TableOptions) => void;
	onBack: () => void;
	onConfirm: () => void;
}

export function ImportPreviewStep({
	step: { input, preview, isStale },
	onChangeOptions,
	onBack,
	onConfirm,
}: ImportPreviewStepProps): ReactNode {
	const { t } = useTranslation();
	const { isTwoColumn, isLandscape, isNarrow, isTablet, gutter } = useLayout();
	const { table } = preview.list;
	const isPlainList = table.roles.length === 1;
	// On an upright tablet the grid needs the whole width.
	const isSideBySide = isTwoColumn && isLandscape && !isPlainList;
	const palette = usePalette();
	const pageStyle = usePageStyle(isPlainList);
	const { headline, omissions, limitMessage, warning, confirmLabel, rows } = describePreview(
		preview,
		t,
	);
	useAnnouncement(headline);
	// Back returns to the pasted text, by the header's button, a gesture or Android's key alike.
	usePreventRemove(true, onBack);

	const warningCallout = warning ? <Callout severity="warning" message={warning} /> : undefined;
	const summary = (
		<View style={{ gap: SPACING.sm, paddingBottom: SPACING.xs }}>
			<View>
				<AppText role="heading" variant={isNarrow ? "headlineMedium" : "headlineLarge"}>
					{headline}
				</AppText>
				{omissions !== "" && <AppText variant="bodyMedium">{omissions}</AppText>}
			</View>
			{limitMessage && <Callout severity="error" message={limitMessage} />}
			<AppText variant="bodyMedium" isMuted>
				{t("import.checkColumns")}
			</AppText>
			<ImportGrid
				kind={preview.kind}
				table={table}
				bleedWidth={gutter}
				onChangeRoles={(roles) => onChangeOptions({ ...input.options, roles })}
			/>
			<ImportOptionFields table={table} options={input.options} onChange={onChangeOptions} />
			{!isSideBySide && warningCallout}
		</View>
	);

	return (
		<ScreenLayout
			title={t(`import.${preview.kind}.title`)}
			subtitle={input.fileName ?? t("import.pastedList")}
			footer={
				<ActionButton
					variant="filled"
					icon="check"
					label={confirmLabel ?? t("import.nothingToAdd")}
					isDisabled={isStale || confirmLabel === null || limitMessage !== null}
					isLoading={isStale}
					onPress={onConfirm}
				/>
			}
		>
			<View style={{ flex: 1, flexDirection: "row" }}>
				{isSideBySide && (
					<ScrollView
						style={{
							flex: isTablet ? SUMMARY_WIDTH_SHARE.tablet : SUMMARY_WIDTH_SHARE.phone,
							borderRightWidth: STROKE.hairline,
							borderColor: palette.divider,
						}}
						contentContainerStyle={[pageStyle, { paddingBottom: SPACING.sm }]}
					>
						{summary}
					</ScrollView>
				)}
				<VirtualList
					data={rows}
					style={{ flex: 1 }}
					contentContainerStyle={pageStyle}
					ListHeaderComponent={isSideBySide ? warningCallout : summary}
					renderItem={({ item }) => <PreviewListRow row={item} />}
				/>
			</View>
		</ScreenLayout>
	);
}
