import type { ReactNode } from "react";
import { View } from "react-native";
import { Switch } from "react-native-paper";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { FieldLabel } from "./FieldRow";

interface SwitchFieldProps {
	label: string;
	hint?: string;
	value: boolean;
	onChange: (value: boolean) => void;
}

/** The whole row is the control: one large target, and one element for a screen reader. */
export function SwitchField({ label, hint, value, onChange }: SwitchFieldProps): ReactNode {
	return (
		<Touchable
			role="switch"
			aria-checked={value}
			aria-label={label}
			accessibilityHint={hint}
			onPress={() => onChange(!value)}
		>
			<FieldLabel label={label} hint={hint} />
			<View aria-hidden style={{ pointerEvents: "none" }}>
				<Switch value={value} />
			</View>
		</Touchable>
	);
}
