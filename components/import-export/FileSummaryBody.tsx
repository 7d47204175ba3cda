import type { ReactNode } from "react";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Columns } from "@/components/ui/Columns";
import { useLayout } from "@/hooks/use-layout";

interface FileSummaryBodyProps {
	/** What the file is, with its warnings and options. */
	children: ReactNode;
	/** The rows that count what it holds. */
	contents: ReactNode;
}

/** The body of a screen that describes a file: centred on a tablet, in two columns on a landscape phone. */
export function FileSummaryBody({ children, contents }: FileSummaryBodyProps): ReactNode {
	const { isTablet, isLandscape } = useLayout();
	const isLandscapePhone = isLandscape && !isTablet;
	return (
		<ScrollBody
			isSingleColumn={!isLandscapePhone}
			contentContainerStyle={isTablet && { justifyContent: "center" }}
		>
			{isLandscapePhone ? (
				<Columns first={children} second={contents} />
			) : (
				<>
					{children}
					{contents}
				</>
			)}
		</ScrollBody>
	);
}
