import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { usePalette } from "@/hooks/use-palette";
import type { IconName } from "@/theme/font-assets";
import { CORNER, ICON_SIZE, SPACING } from "@/theme/tokens";
import { FieldRow } from "./FieldRow";

interface PickerFieldProps {
	label: string;
	valueLabel: string | undefined;
	icon?: IconName;
	onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function PickerField({ label, valueLabel, icon, onPress }: PickerFieldProps): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	return (
		<FieldRow label={label}>
			<Touchable
				aria-label={t("actions.choose", { name: label, value: valueLabel })}
				onPress={onPress}
				style={{ borderRadius: CORNER.md, backgroundColor: palette.raised }}
				contentStyle={{ paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs }}
			>
				{icon && <AppIcon name={icon} colour={palette.text} size={ICON_SIZE.sm} />}
				<AppText variant="labelLarge" style={{ flex: 1 }}>
					{valueLabel}
				</AppText>
				<AppIcon name="menu-down" colour={palette.text} />
			</Touchable>
		</FieldRow>
	);
}
