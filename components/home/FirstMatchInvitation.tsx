import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { NewMatchButton } from "@/components/programme/NewMatchButton";
import { AppIcon } from "@/components/ui/AppIcon";
import { FittedBox } from "@/components/ui/FittedBox";
import { AppText } from "@/components/ui/text/AppText";
import { usePalette } from "@/hooks/use-palette";
import { ActivityPanel } from "./ActivityPanel";

// Fractions of the illustration's height.
const DISC_SIZE = 0.7;
const WHISTLE_SIZE = 0.42;

function WhistleIllustration(): ReactNode {
	const palette = usePalette();
	return (
		<FittedBox>
			{(height) => (
				<View
					style={{
						width: height * DISC_SIZE,
						height: height * DISC_SIZE,
						alignItems: "center",
						justifyContent: "center",
						borderRadius: height,
						backgroundColor: palette.primaryContainer,
					}}
				>
					<AppIcon name="whistle" colour={palette.primary} size={height * WHISTLE_SIZE} />
				</View>
			)}
		</FittedBox>
	);
}

export function FirstMatchInvitation({ isFlexible }: { isFlexible: boolean }): ReactNode {
	const { t } = useTranslation();
	return (
		<ActivityPanel title={t("home.firstMatchTitle")} isFlexible={isFlexible}>
			<AppText isMuted>{t("home.firstMatchBody")}</AppText>
			{isFlexible && <WhistleIllustration />}
			<NewMatchButton variant="tonal" />
		</ActivityPanel>
	);
}
