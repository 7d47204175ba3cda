import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { TextField } from "@/components/form/TextField";
import { FormLayout } from "@/components/layout/FormLayout";
import { Callout } from "@/components/ui/Callout";
import { Row } from "@/components/ui/Row";
import { TitledGroup } from "@/components/ui/TitledGroup";
import type { ImportKind } from "@/domain/import-export/import/grid/grid";
import type { ImportError } from "@/hooks/import-export/use-import-preview";
import { useDiscardConfirmation } from "@/hooks/use-discard-confirmation";
import { useLayout } from "@/hooks/use-layout";
import { MAX_BYTES, MAX_COUNT, MAX_TEXT_LENGTH } from "@/models/limits";
import { SourceTile } from "./SourceTile";

/** About the height of everything else on the screen. The field takes the rest. */
const RESERVED_HEIGHT = { phone: 560, tablet: 400 };
const MIN_FIELD_HEIGHT = 120;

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
	const { isTablet } = useLayout();
	const { height } = useWindowDimensions();
	const runWithoutConfirmation = useDiscardConfirmation(text !== "");
	const freeHeight = height - (isTablet ? RESERVED_HEIGHT.tablet : RESERVED_HEIGHT.phone);
	const fieldHeight = Math.max(freeHeight, MIN_FIELD_HEIGHT);

	return (
		<FormLayout
			title={t(`import.${kind}.title`)}
			form={{ hasErrors: false, submit: onSubmit }}
			buttons={[
				{ label: t("import.preview"), icon: "eye-outline", variant: "filled", onPress: onSubmit },
			]}
		>
			{error && <Callout severity="error" message={t(`import.error.${error}`, ERROR_VALUES)} />}
			<TitledGroup title={t(`import.${kind}.fromText`)} hint={t(`import.${kind}.textHint`)}>
				<TextField
					label={t("import.list")}
					placeholder={t(`import.${kind}.example`)}
					value={text}
					onChangeText={onChangeText}
					multiline
					autoCorrect={false}
					contentStyle={{ height: fieldHeight, maxHeight: fieldHeight }}
				/>
			</TitledGroup>
			<Row isWrapping style={{ alignItems: "stretch" }}>
				<SourceTile
					icon="file-outline"
					label={t("import.chooseFile")}
					details={t(`import.${kind}.fileHint`)}
					onPress={onPickFile}
				/>
				{onStartEmpty && (
					<SourceTile
						icon="pencil-outline"
						label={t("import.cards.startEmpty")}
						details={t("import.cards.startEmptyHint")}
						onPress={() => runWithoutConfirmation(onStartEmpty)}
					/>
				)}
			</Row>
		</FormLayout>
	);
}
