import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { AppText } from "@/components/ui/text/AppText";
import { useCardBackPhoto } from "@/hooks/programme/use-card-back-photo";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import { CORNER, SPACING, STROKE } from "@/theme/tokens";
import { CardBackView } from "./CardBackView";

const THUMBNAIL_WIDTH = { phone: 72, tablet: 88 };

interface CardBackOptionProps {
	cardBackId: string;
	name: string;
	isSelected: boolean;
	onPress: () => void;
}

export function CardBackOption({
	cardBackId,
	name,
	isSelected,
	onPress,
}: CardBackOptionProps): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { isTablet } = useLayout();
	const { isMissing } = useCardBackPhoto(cardBackId);
	return (
		<Touchable
			role="radio"
			aria-checked={isSelected}
			onPress={onPress}
			style={{
				width: "33.3%",
				justifyContent: "flex-start",
				borderRadius: CORNER.lg,
				borderWidth: STROKE.selection,
				borderColor: isSelected ? palette.primary : palette.background,
				backgroundColor: isSelected ? palette.raised : palette.background,
				flexDirection: "column",
				paddingVertical: SPACING.md,
			}}
		>
			<CardBackView
				cardBackId={cardBackId}
				width={isTablet ? THUMBNAIL_WIDTH.tablet : THUMBNAIL_WIDTH.phone}
			/>
			<AppText variant="labelMedium" isMuted={!isSelected} isCentred>
				{isMissing ? t("cardBacks.missing") : name}
			</AppText>
		</Touchable>
	);
}
