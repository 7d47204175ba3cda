import type { ComponentProps, ReactNode } from "react";
import { ActionButton } from "./ActionButton";
import { Row } from "./Row";

interface ButtonRowProps {
	buttons: ComponentProps<typeof ActionButton>[];
}

const FILLED_BUTTON_GROWTH = 8;

/** Buttons side by side, wrapping when they do not fit. The filled one takes most of the free width. */
export function ButtonRow({ buttons }: ButtonRowProps): ReactNode {
	return (
		<Row isWrapping>
			{buttons.map((button) => (
				<ActionButton
					key={button.variant === "filled" ? button.variant : button.label}
					{...button}
					style={{ flexGrow: button.variant === "filled" ? FILLED_BUTTON_GROWTH : 1 }}
				/>
			))}
		</Row>
	);
}
