import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { Panel } from "@/components/ui/Panel";
import { AppText } from "@/components/ui/text/AppText";
import type { DialogRequest } from "@/contexts/sheet-context";
import { usePalette } from "@/hooks/use-palette";
import { SPACING } from "@/theme/tokens";

interface DialogContentProps {
	dialog: DialogRequest;
	onClose: () => void;
}

export function DialogContent({ dialog, onClose }: DialogContentProps): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	return (
		<>
			<ScrollView contentContainerStyle={{ gap: SPACING.md, paddingHorizontal: SPACING.xl }}>
				<AppText isMuted>{dialog.body}</AppText>
				{dialog.copyableText !== undefined && (
					<Panel style={{ backgroundColor: palette.background }}>
						<AppText variant="bodyMedium" selectable>
							{dialog.copyableText}
						</AppText>
					</Panel>
				)}
			</ScrollView>
			<View style={{ gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg }}>
				{dialog.actions.map(({ label, variant, onPress }) => (
					<ActionButton
						key={label}
						label={label}
						variant={variant}
						onPress={() => {
							onClose();
							onPress();
						}}
					/>
				))}
				<ActionButton
					variant="text"
					label={dialog.dismissLabel ?? t("actions.cancel")}
					onPress={onClose}
				/>
			</View>
		</>
	);
}
