import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "@/components/form/TextField";
import { AppIcon } from "@/components/ui/AppIcon";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { AppText } from "@/components/ui/text/AppText";
import type { Form } from "@/hooks/use-form";
import { usePalette } from "@/hooks/use-palette";
import type { CardContent } from "@/models/card";
import { ICON_SIZE, STROKE } from "@/theme/tokens";

/** A button until the card has a note. */
export function NoteField({ form }: { form: Form<CardContent> }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { note } = form.values;
	const [isOpen, setIsOpen] = useState(note !== "");

	if (isOpen) {
		return (
			<TextField
				label={t("card.note")}
				hint={t("cardEditor.noteHint")}
				value={note}
				error={form.getError("note")}
				onChangeText={(text) => form.updateValues({ note: text })}
				autoFocus={note === ""}
				isParagraph
			/>
		);
	}
	return (
		<Touchable
			onPress={() => setIsOpen(true)}
			style={{ borderTopWidth: STROKE.hairline, borderColor: palette.divider }}
		>
			<AppIcon name="lock-outline" colour={palette.mutedText} size={ICON_SIZE.sm} />
			<AppText isMuted style={{ flex: 1 }}>
				{t("cardEditor.addNote")}
			</AppText>
		</Touchable>
	);
}
