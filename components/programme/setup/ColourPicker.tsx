import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppIcon } from "@/components/ui/AppIcon";
import { Touchable } from "@/components/ui/Touchable";
import { useSheets } from "@/contexts/sheet-context";
import { useTeamFill } from "@/hooks/use-team-fill";
import { getTeamTextColour, TEAM_COLOURS } from "@/theme/team-colours";
import { CONTROL_HEIGHT, CORNER } from "@/theme/tokens";

interface ColourPickerProps {
	label: string;
	colour: string;
	onChange: (colour: string) => void;
}

/** A swatch that opens the list of team colours. */
export function ColourPicker({ label, colour, onChange }: ColourPickerProps): ReactNode {
	const { t } = useTranslation();
	const { showMenu } = useSheets();
	const items = TEAM_COLOURS.map(({ name, fill }) => ({
		label: t(`setup.colours.${name}`),
		colour: fill,
		isSelected: fill === colour,
		onPress: () => onChange(fill),
	}));

	return (
		<Touchable
			aria-label={t("actions.choose", {
				name: label,
				value: items.find((item) => item.isSelected)?.label,
			})}
			onPress={() => showMenu({ title: label, items })}
			style={[
				useTeamFill(colour),
				{ width: CONTROL_HEIGHT.main, height: CONTROL_HEIGHT.main, borderRadius: CORNER.pill },
			]}
		>
			<AppIcon name="tshirt-crew" colour={getTeamTextColour(colour)} />
		</Touchable>
	);
}
