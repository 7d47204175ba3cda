import type { ReactNode } from "react";
import { View } from "react-native";
import { type NoticeMode, NoticeSnackbar } from "./NoticeSnackbar";

interface ScreenBodyProps {
	noticeMode?: NoticeMode;
	children: ReactNode;
}

/** Fills the height between a screen's header and footer, and shows notices at its bottom edge. */
export function ScreenBody({ noticeMode = "overlay", children }: ScreenBodyProps): ReactNode {
	return (
		<View style={{ flex: 1 }}>
			{children}
			<NoticeSnackbar mode={noticeMode} />
		</View>
	);
}
