import type { ReactNode } from "react";
import { ButtonRow } from "@/components/ui/buttons/ButtonRow";
import { TileRow } from "@/components/ui/buttons/TileRow";
import type { CountdownActions } from "@/hooks/timer/use-countdown-actions";

export function CountdownControls({ primary, secondary, tools }: CountdownActions): ReactNode {
	return (
		<>
			<ButtonRow
				buttons={[
					...secondary.map((action) => ({ ...action, isGuarded: true })),
					{ ...primary, variant: "filled", isGuarded: true },
				]}
			/>
			<TileRow actions={tools} />
		</>
	);
}
