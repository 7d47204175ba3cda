import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppIcon } from "@/components/ui/AppIcon";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { AppText } from "@/components/ui/text/AppText";
import { useSheets } from "@/contexts/sheet-context";
import { usePalette } from "@/hooks/use-palette";
import type { IconName } from "@/theme/font-assets";
import { CORNER, ICON_SIZE, SPACING } from "@/theme/tokens";

export interface SelectOption<Value> {
	value: Value;
	label: string;
	details?: string;
	icon?: IconName;
}

export interface SelectProps<Value> {
	label: string;
	options: SelectOption<Value>[];
	value: Value;
	/** Gives the button the accent tint. */
	isHighlighted?: boolean;
	onChange: (value: Value) => void;
}

/** Shows the selected option, and opens a menu of all of them. */
export function SelectButton<Value>({
	label,
	options,
	value,
	isHighlighted,
	onChange,
}: SelectProps<Value>): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { showMenu } = useSheets();
	const selectedOption = options.find((option) => option.value === value);

	function showOptions(): void {
		const items = options.map((option) => ({
			...option,
			isSelected: option === selectedOption,
			onPress: () => {
				if (option !== selectedOption) onChange(option.value);
			},
		}));
		showMenu({ title: label, items });
	}

	return (
		<Touchable
			aria-label={t("actions.choose", { name: label, value: selectedOption?.label })}
			onPress={showOptions}
			style={{
				borderRadius: CORNER.md,
				backgroundColor: isHighlighted ? palette.primaryContainer : palette.raised,
				paddingLeft: SPACING.md,
				paddingRight: SPACING.xs,
				paddingVertical: SPACING.xs,
			}}
		>
			{selectedOption?.icon && (
				<AppIcon name={selectedOption.icon} colour={palette.text} size={ICON_SIZE.sm} />
			)}
			<AppText
				variant="labelLarge"
				style={{ flexGrow: 1, flexShrink: 1, marginRight: -SPACING.sm }}
			>
				{selectedOption?.label}
			</AppText>
			<AppIcon name="menu-down" colour={palette.text} />
		</Touchable>
	);
}
