import type { ReactNode } from "react";
import { View } from "react-native";
import { Row } from "@/components/ui/Row";
import { STROKE } from "@/theme/tokens";

const DEFAULT_DOT_SIZE = 10;

interface FoulDotsProps {
	foulTotal: number;
	foulThreshold: number;
	colour: string;
	size?: number;
}

/** `foulThreshold` dots, filled for the fouls since the last multiple of it. */
export function FoulDots({
	foulTotal,
	foulThreshold,
	colour,
	size = DEFAULT_DOT_SIZE,
}: FoulDotsProps): ReactNode {
	const dotNumbers = Array.from({ length: foulThreshold }, (_value, index) => index + 1);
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
						dotNumber <= foulTotal % foulThreshold && { backgroundColor: colour },
					]}
				/>
			))}
		</Row>
	);
}
