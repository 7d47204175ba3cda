import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { PressGuard } from "@/components/ui/PressGuard";
import { Row } from "@/components/ui/Row";
import { useLayout } from "@/hooks/use-layout";
import { ActionButton } from "./ActionButton";

const styles = StyleSheet.create({
	filled: { flexGrow: 8, maxWidth: "100%" },
	unfilled: { flexGrow: 1, maxWidth: "100%" },
});

export interface RowButton extends Omit<ComponentProps<typeof ActionButton>, "style"> {
	/** Puts the button in a PressGuard, for one that replaces another, as Resume does Pause. */
	isGuarded?: boolean;
}

/** Buttons side by side, wrapping when they do not fit. The filled one takes most of the free width. */
export function ButtonRow({ buttons }: { buttons: RowButton[] }): ReactNode {
	const { isNarrow } = useLayout();
	const showsIcons = !isNarrow || buttons.length === 1;
	return (
		<Row isWrapping>
			{buttons.map(({ isGuarded, icon, ...button }) => {
				const isFilled = button.variant === "filled";
				// A constant key keeps the screen reader's focus on the filled button when its label changes.
				const key = isFilled ? "filled" : button.label;
				const style = isFilled ? styles.filled : styles.unfilled;
				const buttonProps = { ...button, icon: showsIcons ? icon : undefined };
				return isGuarded ? (
					<PressGuard key={key} contentId={button.label} style={style}>
						<ActionButton {...buttonProps} />
					</PressGuard>
				) : (
					<ActionButton key={key} {...buttonProps} style={style} />
				);
			})}
		</Row>
	);
}
