import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import * as z from "zod";
import { TextField } from "@/components/form/TextField";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { PressGuard } from "@/components/ui/PressGuard";
import { Row } from "@/components/ui/Row";
import { useAppStore } from "@/contexts/store-context";
import { collapseWhitespace } from "@/domain/text";
import { useForm } from "@/hooks/use-form";
import { usePalette } from "@/hooks/use-palette";
import type { Card } from "@/models/card";
import { themeTextSchema } from "@/models/fields";
import type { Match } from "@/models/match";
import { drawCardTheme, editCard } from "@/store/programme/programme-actions";
import { DARK_PAPER_THEME } from "@/theme/paper-themes";
import { CORNER, MAX_WIDTH, SPACING, STROKE } from "@/theme/tokens";

const themeFormSchema = z.object({ themeText: themeTextSchema });

interface ThemePanelProps {
	match: Match;
	card: Card;
	onClose: () => void;
}

/** Types or draws the theme of a blank card. It stays at the top of the slide, above the keyboard. */
export function ThemePanel({ match, card, onClose }: ThemePanelProps): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const palette = usePalette();
	const [hasDrawFailed, setHasDrawFailed] = useState(false);
	const form = useForm({
		schema: themeFormSchema,
		initialValues: { themeText: "" },
		// The discard confirmation guards a screen, and closing the panel leaves none.
		hasChanges: () => false,
		onSubmit: ({ themeText }) => {
			editCard(store, match.id, card.id, { ...card, themeText: collapseWhitespace(themeText) });
			onClose();
		},
	});

	function drawTheme(): void {
		const themeText = drawCardTheme(store, match, { ...card, ...form.values });
		setHasDrawFailed(themeText === null);
		if (themeText !== null) form.updateValues({ themeText });
	}

	return (
		<View
			style={{
				position: "absolute",
				inset: 0,
				padding: SPACING.sm,
				backgroundColor: palette.backdrop,
			}}
		>
			<PressGuard
				role="form"
				aria-label={t("board.setTheme")}
				style={{
					width: "100%",
					maxWidth: MAX_WIDTH.sheet,
					alignSelf: "center",
					gap: SPACING.sm,
					padding: SPACING.md,
					borderRadius: CORNER.xl,
					borderWidth: STROKE.hairline,
					borderColor: palette.outline,
					backgroundColor: palette.background,
				}}
			>
				{/* The audience view is dark in both colour schemes. */}
				<ThemeProvider theme={DARK_PAPER_THEME}>
					<TextField
						label={t("card.theme")}
						value={form.values.themeText}
						error={form.getError("themeText")}
						hint={hasDrawFailed ? t("programme.noThemeLeft") : undefined}
						returnKeyType="done"
						onChangeText={(themeText) => form.updateValues({ themeText })}
						onSubmitEditing={form.submit}
					/>
				</ThemeProvider>
				<Row>
					<IconButton icon="close" label={t("actions.cancel")} isFilled onPress={onClose} />
					<IconButton
						icon="dice-multiple"
						label={t("home.drawTheme")}
						isFilled
						onPress={drawTheme}
					/>
					<ActionButton
						label={t("actions.save")}
						icon="check"
						variant="filled"
						onPress={form.submit}
						style={{ flex: 1 }}
					/>
				</Row>
			</PressGuard>
		</View>
	);
}
