import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "@/components/form/TextField";
import { FormLayout } from "@/components/layout/FormLayout";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { Columns } from "@/components/ui/Columns";
import { TitledGroup } from "@/components/ui/TitledGroup";
import { type Message, translateMessage } from "@/i18n/message";

const LIST_FIELD_HEIGHT = 220;

interface ImportSourceStepProps {
	text: string;
	error?: Message;
	onChangeText: (text: string) => void;
	onPickFile: () => void;
	onSubmit: () => void;
}

export function ImportSourceStep({
	text,
	error,
	onChangeText,
	onPickFile,
	onSubmit,
}: ImportSourceStepProps): ReactNode {
	const { t } = useTranslation();
	return (
		<FormLayout
			title={t("import.title")}
			form={{ hasErrors: false, submit: onSubmit }}
			buttons={[
				{ label: t("import.preview"), icon: "eye-outline", variant: "filled", onPress: onSubmit },
			]}
		>
			{error && <Callout severity="error" message={translateMessage(error, t)} />}
			<Columns
				first={
					<TitledGroup title={t("import.fromFile")} hint={t("import.fileHint")}>
						<ActionButton
							variant="tonal"
							icon="file-outline"
							label={t("import.chooseFile")}
							onPress={onPickFile}
						/>
					</TitledGroup>
				}
				second={
					<TitledGroup title={t("import.fromText")} hint={t("import.textHint")}>
						<TextField
							label={t("import.list")}
							value={text}
							onChangeText={onChangeText}
							multiline
							autoCorrect={false}
							contentStyle={{ height: LIST_FIELD_HEIGHT }}
						/>
					</TitledGroup>
				}
			/>
		</FormLayout>
	);
}
