import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { useTeamFill } from "@/hooks/use-team-fill";
import { TEAM_COLOURS } from "@/theme/team-colours";
import { CORNER, ICON_SIZE, SPACING } from "@/theme/tokens";

interface SwatchProps {
	teamColour: (typeof TEAM_COLOURS)[number];
	isSelected: boolean;
	isTaken: boolean;
	onPress: () => void;
}

function Swatch({ teamColour, isSelected, isTaken, onPress }: SwatchProps): ReactNode {
	const { t } = useTranslation();
	const { name, fill, text } = teamColour;
	return (
		<Touchable
			role="radio"
			aria-checked={isSelected}
			aria-label={t(`setup.colours.${name}`)}
			onPress={onPress}
			style={{ minWidth: "20%", flexDirection: "column", gap: SPACING.xs }}
		>
			<View
				style={[
					useTeamFill(fill),
					{
						width: ICON_SIZE.xl,
						height: ICON_SIZE.xl,
						borderRadius: CORNER.pill,
						alignItems: "center",
						justifyContent: "center",
					},
				]}
			>
				{isSelected && <AppIcon name="check" colour={text} />}
				{isTaken && <AppIcon name="swap-vertical" colour={text} />}
			</View>
			<AppText variant="labelSmall">{t(`setup.colours.${name}`)}</AppText>
		</Touchable>
	);
}

interface ColourPickerProps {
	label: string;
	colour: string;
	otherTeamColour: string;
	onChange: (colour: string) => void;
}

export function ColourPicker({
	label,
	colour,
	otherTeamColour,
	onChange,
}: ColourPickerProps): ReactNode {
	const { t } = useTranslation();
	return (
		<View style={{ gap: SPACING.md, paddingTop: SPACING.xs }}>
			<Row
				role="radiogroup"
				aria-label={label}
				isWrapping
				style={{ columnGap: 0, rowGap: SPACING.md }}
			>
				{TEAM_COLOURS.map((teamColour) => (
					<Swatch
						key={teamColour.name}
						teamColour={teamColour}
						isSelected={teamColour.fill === colour}
						isTaken={teamColour.fill === otherTeamColour}
						onPress={() => onChange(teamColour.fill)}
					/>
				))}
			</Row>
			<AppText variant="bodyMedium" isMuted style={{ paddingHorizontal: SPACING.xs }}>
				{t("setup.swapHint")}
			</AppText>
		</View>
	);
}
