import type { ComponentProps, ReactNode } from "react";
import { useLayout } from "@/hooks/use-layout";
import { ActionButton } from "./ActionButton";
import { Row } from "./Row";

interface ButtonRowProps {
	buttons: ComponentProps<typeof ActionButton>[];
}

const FILLED_BUTTON_GROWTH = 8;

/** Buttons side by side, wrapping when they do not fit. The filled one takes most of the free width. */
export function ButtonRow({ buttons }: ButtonRowProps): ReactNode {
	const { isNarrow } = useLayout();
	return (
		<Row isWrapping>
			{buttons.map((button) => (
				<ActionButton
					key={button.variant === "filled" ? button.variant : button.label}
					{...button}
					icon={isNarrow ? undefined : button.icon}
					style={{ flexGrow: button.variant === "filled" ? FILLED_BUTTON_GROWTH : 1 }}
				/>
			))}
		</Row>
	);
}
