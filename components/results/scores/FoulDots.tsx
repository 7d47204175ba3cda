import type { ReactNode } from "react";
import { View } from "react-native";
import { Row } from "@/components/ui/Row";
import { STROKE } from "@/theme/tokens";

const DEFAULT_DOT_SIZE = 10;

interface FoulDotsProps {
	foulTotal: number;
	/** Without it, each foul has a filled dot. */
	foulThreshold?: number;
	colour: string;
	size?: number;
}

/** `foulThreshold` dots, filled one per foul. The foul after a full row starts it again. */
export function FoulDots({
	foulTotal,
	foulThreshold,
	colour,
	size = DEFAULT_DOT_SIZE,
}: FoulDotsProps): ReactNode {
	const dotNumbers = Array.from(
		{ length: foulThreshold ?? foulTotal },
		(_value, index) => index + 1,
	);
	const filledCount =
		foulThreshold && foulTotal > 0 ? ((foulTotal - 1) % foulThreshold) + 1 : foulTotal;
	return (
		<Row isWrapping style={{ gap: size / 3, justifyContent: "center", maxWidth: "100%" }}>
			{dotNumbers.map((dotNumber) => (
				<View
					key={dotNumber}
					style={[
						{
							width: size,
							height: size,
							borderRadius: size / 2,
							borderWidth: Math.max(STROKE.hairline, Math.round(size / 6)),
							borderColor: colour,
						},
						dotNumber <= filledCount && { backgroundColor: colour },
					]}
				/>
			))}
		</Row>
	);
}
