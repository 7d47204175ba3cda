import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, type ScrollViewInstance } from "react-native";
import { FoulConsequence } from "@/components/play/fouls/FoulConsequence";
import { FoulFields } from "@/components/play/fouls/FoulFields";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { PressGuard } from "@/components/ui/PressGuard";
import { Row } from "@/components/ui/Row";
import { useFoulForm } from "@/hooks/play/use-foul-form";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import type { Match } from "@/models/match";
import { SPACING, STROKE } from "@/theme/tokens";

const MAX_PANEL_WIDTH = 560;

interface FoulPanelProps {
	match: Match;
	onSubmitted: () => void;
	onCancel: () => void;
}

/** The foul form beside or under the slide. It has no note, which the audience would read. */
export function FoulPanel({ match, onSubmitted, onCancel }: FoulPanelProps): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { isLandscape, isTablet } = useLayout();
	const scrollRef = useRef<ScrollViewInstance>(null);
	const form = useFoulForm({ match, scrollRef, onSubmitted });

	return (
		<PressGuard
			role="form"
			aria-label={t("foul.title")}
			style={[
				{ gap: SPACING.sm, padding: SPACING.sm, borderColor: palette.divider },
				isLandscape
					? { width: "55%", maxWidth: MAX_PANEL_WIDTH, borderLeftWidth: STROKE.hairline }
					: { maxHeight: "70%" },
			]}
		>
			<ScrollView
				ref={scrollRef}
				style={{ borderBottomWidth: STROKE.hairline, borderColor: palette.divider }}
				contentContainerStyle={{ paddingBottom: SPACING.sm }}
			>
				<FoulFields match={match} form={form} arrangement={isTablet ? "dense" : "stacked"} />
			</ScrollView>
			{form.consequence !== "" && <FoulConsequence text={form.consequence} />}
			<Row>
				<IconButton icon="close" label={t("actions.cancel")} isFilled onPress={onCancel} />
				<ActionButton {...form.submitAction} variant="filled" style={{ flex: 1 }} />
			</Row>
		</PressGuard>
	);
}
