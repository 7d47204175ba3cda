import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { useFocusedFieldScroll } from "@/hooks/use-focused-field-scroll";
import { useLayout } from "@/hooks/use-layout";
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
	headerActions,
	children,
	...screenProps
}: FormLayoutProps): ReactNode {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const scrollRefs = useFocusedFieldScroll();
	const { isShort, isLandscape } = useLayout();
	// Above a landscape phone's keyboard there is no room for both a field and a footer.
	const submitsFromHeader = isShort && isLandscape;

	const errorCallout = form.hasErrors && <Callout severity="error" message={t("form.invalid")} />;
	const submitButton = (
		<ActionButton
			variant="filled"
			icon={submitIcon}
			label={submitLabel ?? t("actions.save")}
			onPress={form.submit}
			style={submitsFromHeader && { marginVertical: SPACING.xs, marginHorizontal: SPACING.md }}
		/>
	);

	return (
		// Android is edge-to-edge and does not resize for the keyboard, so both platforms pad.
		// The offset cancels the bottom inset, which the keyboard covers.
		<KeyboardAvoidingView
			behavior="padding"
			keyboardVerticalOffset={-insets.bottom}
			style={{ flex: 1 }}
		>
			<ScreenLayout
				snackbarMode="withoutUndo"
				{...screenProps}
				headerActions={
					<>
						{headerActions}
						{submitsFromHeader && submitButton}
					</>
				}
				footer={
					submitsFromHeader ? (
						errorCallout
					) : (
						<>
							{errorCallout}
							{submitButton}
						</>
					)
				}
			>
				<ScrollBody
					{...scrollRefs}
					isSingleColumn={isSingleColumn}
					contentContainerStyle={{ paddingTop: SPACING.sm }}
				>
					{children}
				</ScrollBody>
			</ScreenLayout>
		</KeyboardAvoidingView>
	);
}
