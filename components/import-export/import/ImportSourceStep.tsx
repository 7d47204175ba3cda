import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "@/components/form/TextField";
import { FormLayout } from "@/components/layout/FormLayout";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { Columns } from "@/components/ui/Columns";
import { TitledGroup } from "@/components/ui/TitledGroup";
import type { ImportKind } from "@/domain/import-export/import/grid/grid";
import type { ImportError } from "@/hooks/import-export/use-import-preview";
import { useDiscardConfirmation } from "@/hooks/use-discard-confirmation";
import { useLayout } from "@/hooks/use-layout";
import { MAX_BYTES, MAX_COUNT, MAX_TEXT_LENGTH } from "@/models/limits";

const LIST_FIELD_HEIGHT = { short: 120, phone: 200, tablet: 420 };

const ERROR_VALUES = {
	megabytes: MAX_BYTES.importFile / 1e6,
	unpackedMegabytes: MAX_BYTES.unpackedWorkbook / 1e6,
	rowCount: MAX_COUNT.importRows,
	columnCount: MAX_COUNT.importColumns,
	lineLength: MAX_TEXT_LENGTH.importLine,
};

interface ImportSourceStepProps {
	kind: ImportKind;
	text: string;
	error?: ImportError;
	onChangeText: (text: string) => void;
	onPickFile: () => void;
	onSubmit: () => void;
	/** Set when the import is the first step of a new programme. */
	onStartEmpty?: () => void;
}

export function ImportSourceStep({
	kind,
	text,
	error,
	onChangeText,
	onPickFile,
	onSubmit,
	onStartEmpty,
}: ImportSourceStepProps): ReactNode {
	const { t } = useTranslation();
	const { isShort, isTablet } = useLayout();
	const runWithoutConfirmation = useDiscardConfirmation(text !== "");
	const phoneHeight = isShort ? LIST_FIELD_HEIGHT.short : LIST_FIELD_HEIGHT.phone;
	const fieldHeight = isTablet ? LIST_FIELD_HEIGHT.tablet : phoneHeight;

	return (
		<FormLayout
			title={t(`import.${kind}.title`)}
			form={{ hasErrors: false, submit: onSubmit }}
			buttons={[
				{ label: t("import.preview"), icon: "eye-outline", variant: "filled", onPress: onSubmit },
			]}
		>
			{error && <Callout severity="error" message={t(`import.error.${error}`, ERROR_VALUES)} />}
			<Columns
				first={
					<TitledGroup title={t(`import.${kind}.fromText`)} hint={t(`import.${kind}.textHint`)}>
						<TextField
							label={t("import.list")}
							value={text}
							onChangeText={onChangeText}
							multiline
							autoCorrect={false}
							style={{ height: fieldHeight, maxHeight: fieldHeight }}
						/>
					</TitledGroup>
				}
				second={
					<>
						<TitledGroup title={t("import.fromFile")} hint={t(`import.${kind}.fileHint`)}>
							<ActionButton
								variant="tonal"
								icon="file-outline"
								label={t("import.chooseFile")}
								onPress={onPickFile}
							/>
						</TitledGroup>
						{onStartEmpty && (
							<TitledGroup title={t("import.cards.fromScratch")}>
								<ActionButton
									icon="pencil-outline"
									label={t("import.cards.startEmpty")}
									onPress={() => runWithoutConfirmation(onStartEmpty)}
								/>
							</TitledGroup>
						)}
					</>
				}
			/>
		</FormLayout>
	);
}
