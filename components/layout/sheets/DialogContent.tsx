import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { AppText } from "@/components/ui/text/AppText";
import type { DialogRequest } from "@/contexts/sheet-context";
import { SPACING } from "@/theme/tokens";

interface DialogContentProps {
	dialog: DialogRequest;
	onClose: () => void;
}

export function DialogContent({ dialog, onClose }: DialogContentProps): ReactNode {
	const { t } = useTranslation();
	return (
		<>
			<ScrollView contentContainerStyle={{ paddingHorizontal: SPACING.xl }}>
				<AppText isMuted selectable>
					{dialog.body}
				</AppText>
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
