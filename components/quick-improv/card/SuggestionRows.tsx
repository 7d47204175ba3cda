import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SUGGESTION_ICONS } from "@/components/quick-improv/suggestion-icons";
import { AppIcon } from "@/components/ui/AppIcon";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { useAppStore } from "@/contexts/store-context";
import { listSuggestions } from "@/domain/quick-improv/suggestions";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useLayout } from "@/hooks/use-layout";
import type { SuggestionKind, Suggestions } from "@/models/suggestion";
import { redrawSuggestion } from "@/store/quick-improv/quick-draw-actions";
import { CARD_COLOURS } from "@/theme/palettes";
import { ICON_SIZE, SPACING } from "@/theme/tokens";

function SuggestionRow({ kind, text }: { kind: SuggestionKind; text: string }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const { isTablet } = useLayout();
	const description = t("actions.choose", { name: t(`suggestions.kind.${kind}`), value: text });
	useAnnouncement(description);

	return (
		<Row style={{ marginRight: -SPACING.md }}>
			<AppIcon name={SUGGESTION_ICONS[kind]} colour={CARD_COLOURS.mutedInk} size={ICON_SIZE.sm} />
			<AppText
				accessibilityLabel={description}
				variant={isTablet ? "headlineSmall" : "titleSmall"}
				colour={CARD_COLOURS.ink}
				style={{ flex: 1, paddingVertical: SPACING.xs }}
			>
				{text}
			</AppText>
			<IconButton
				icon="refresh"
				label={t(`suggestions.redraw.${kind}`)}
				colour={CARD_COLOURS.accent}
				onPress={() => redrawSuggestion(store, kind)}
			/>
		</Row>
	);
}

export function SuggestionRows({ suggestions }: { suggestions?: Suggestions }): ReactNode {
	return listSuggestions(suggestions).map((entry) => <SuggestionRow key={entry.kind} {...entry} />);
}
