import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useCappedTextSize } from "@/hooks/use-capped-text-size";
import { useLayout } from "@/hooks/use-layout";
import { CONTROL_HEIGHT, SPACING } from "@/theme/tokens";

/** A longer title steps down in size. */
const TITLE_LENGTH = { narrow: 16, phone: 20 };
/** A larger title would take the height that the body needs for its own enlarged text. */
const MAX_TITLE_SIZE = 28;

export interface ScreenHeaderProps {
	title: string;
	/** Text, or a component that renders text. */
	subtitle?: ReactNode;
	/** A tab has a large title and no Back button. */
	isTab?: boolean;
	headerLeading?: ReactNode;
	headerActions?: ReactNode;
}

export function ScreenHeader({
	title,
	subtitle,
	isTab,
	headerLeading,
	headerActions,
}: ScreenHeaderProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const { gutter, isShort, isNarrow, isTwoColumn } = useLayout();
	const isLongTitle =
		!isTwoColumn && title.length > (isNarrow ? TITLE_LENGTH.narrow : TITLE_LENGTH.phone);
	const stackVariant = isLongTitle ? "titleSmall" : "titleLarge";
	const titleVariant = isTab ? "headlineLarge" : stackVariant;
	const titleSize = useCappedTextSize(titleVariant, MAX_TITLE_SIZE);
	// An icon button's glyph, not its touch target, lines up with the page margin.
	const iconInset = gutter - SPACING.md;

	return (
		<Row
			style={{
				gap: 0,
				minHeight: isShort ? CONTROL_HEIGHT.main : CONTROL_HEIGHT.regular + gutter,
				paddingLeft: isTab ? gutter : iconInset,
				paddingRight: iconInset,
			}}
		>
			{!isTab && (
				<IconButton icon="arrow-left" label={t("actions.back")} onPress={navigation.goBack} />
			)}
			{headerLeading && <View style={{ marginRight: SPACING.sm }}>{headerLeading}</View>}
			<View style={{ flex: 1, paddingVertical: SPACING.xs, paddingLeft: isTab ? 0 : SPACING.xs }}>
				<AppText role="heading" variant={titleVariant} allowFontScaling={false} style={titleSize}>
					{title}
				</AppText>
				{subtitle !== undefined && (
					<AppText variant={isNarrow ? "bodySmall" : "bodyMedium"} isMuted numberOfLines={2}>
						{subtitle}
					</AppText>
				)}
			</View>
			{headerActions}
		</Row>
	);
}
