import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import type { IconName } from "@/theme/font-assets";
import { SPACING } from "@/theme/tokens";
import { ScreenLayout, type ScreenLayoutProps } from "./ScreenLayout";
import { ScrollBody } from "./ScrollBody";

interface FormLayoutProps extends Omit<ScreenLayoutProps, "footer"> {
	form: { hasErrors: boolean; submit: () => void };
	submitLabel?: string;
	submitIcon?: IconName;
	isSingleColumn?: boolean;
}

/** A screen of fields whose submit button stays above the keyboard. */
export function FormLayout({
	form,
	submitLabel,
	submitIcon = "check",
	isSingleColumn,
	children,
	...screenProps
}: FormLayoutProps): ReactNode {
	const { t } = useTranslation();
	return (
		// Android is edge-to-edge and does not resize for the keyboard, so both platforms pad.
		<KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
			<ScreenLayout
				{...screenProps}
				footer={
					<>
						{form.hasErrors && <Callout severity="error" message={t("form.invalid")} />}
						<ActionButton
							variant="filled"
							icon={submitIcon}
							label={submitLabel ?? t("actions.save")}
							onPress={form.submit}
						/>
					</>
				}
			>
				<ScrollBody isSingleColumn={isSingleColumn} paddingTop={SPACING.sm}>
					{children}
				</ScrollBody>
			</ScreenLayout>
		</KeyboardAvoidingView>
	);
}
