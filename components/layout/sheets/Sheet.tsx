import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Modal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/ui/text/AppText";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import { CONTROL_HEIGHT, CORNER, MAX_WIDTH, SPACING } from "@/theme/tokens";

interface SheetProps {
	title: string;
	onClose: () => void;
	children: ReactNode;
}

/** A modal surface: under the thumb on a phone, centred on a tablet. Android Back closes it. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { isTablet } = useLayout();
	const window = useWindowDimensions();
	const insets = useSafeAreaInsets();
	// A strip of backdrop stays free above the sheet, to dismiss it by.
	const maxHeight = window.height - insets.top - insets.bottom - CONTROL_HEIGHT.main;
	useAnnouncement(title);

	return (
		<Modal
			visible
			onDismiss={onClose}
			overlayAccessibilityLabel={t("actions.close")}
			style={{
				justifyContent: isTablet ? "center" : "flex-end",
				alignItems: "center",
				padding: SPACING.sm,
			}}
			contentContainerStyle={{
				// On iOS, Paper paints a second layer that ignores maxWidth.
				width: Math.min(MAX_WIDTH.sheet, window.width - 2 * SPACING.sm),
				borderRadius: CORNER.xl,
				backgroundColor: palette.raised,
			}}
		>
			<View role="dialog" aria-label={title} style={{ maxHeight, paddingBottom: SPACING.md }}>
				<AppText
					role="heading"
					variant="titleLarge"
					numberOfLines={2}
					style={{ margin: SPACING.xl, marginBottom: SPACING.md, flexShrink: 0 }}
				>
					{title}
				</AppText>
				{children}
			</View>
		</Modal>
	);
}
