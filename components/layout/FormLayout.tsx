import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ButtonRow, type RowButton } from "@/components/ui/ButtonRow";
import { Callout } from "@/components/ui/Callout";
import { useFocusedFieldScroll } from "@/hooks/use-focused-field-scroll";
import { useLayout } from "@/hooks/use-layout";
import { SPACING } from "@/theme/tokens";
import { ScreenBody } from "./ScreenBody";
import { DividedFooter } from "./ScreenFooter";
import { ScreenFrame, type ScreenFrameProps } from "./ScreenFrame";
import { ScrollBody } from "./ScrollBody";

interface FormLayoutProps extends ScreenFrameProps {
	form: { hasErrors: boolean; submit: () => void };
	/** The default is one Save button that submits `form`. */
	buttons?: RowButton[];
	/** Pinned with the buttons, such as a line that states what submitting does. */
	aboveButtons?: ReactNode;
	isSingleColumn?: boolean;
}

/** A screen of fields whose buttons stay above the keyboard. */
export function FormLayout({
	form,
	buttons,
	aboveButtons,
	isSingleColumn,
	headerActions,
	children,
	...frameProps
}: FormLayoutProps): ReactNode {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const scrollRefs = useFocusedFieldScroll();
	const { isShort, isLandscape } = useLayout();
	// Above a landscape phone's keyboard there is no room for both a field and a footer.
	const hasButtonsInHeader = isShort && isLandscape;
	const hasFooter = !hasButtonsInHeader || form.hasErrors || Boolean(aboveButtons);

	const saveButton: RowButton = {
		label: t("actions.save"),
		icon: "check",
		variant: "filled",
		onPress: form.submit,
	};
	const buttonRow = <ButtonRow buttons={buttons ?? [saveButton]} />;

	return (
		// Android is edge-to-edge and does not resize for the keyboard, so both platforms pad.
		// The offset cancels the bottom inset, which the keyboard covers.
		<KeyboardAvoidingView
			behavior="padding"
			keyboardVerticalOffset={-insets.bottom}
			style={{ flex: 1 }}
		>
			<ScreenFrame
				{...frameProps}
				headerActions={
					<>
						{headerActions}
						{hasButtonsInHeader && (
							<View style={{ marginVertical: SPACING.xs, marginHorizontal: SPACING.md }}>
								{buttonRow}
							</View>
						)}
					</>
				}
			>
				<ScreenBody noticeMode="withoutUndo">
					<ScrollBody
						{...scrollRefs}
						isSingleColumn={isSingleColumn}
						contentContainerStyle={{ paddingTop: SPACING.sm }}
					>
						{children}
					</ScrollBody>
				</ScreenBody>
				{hasFooter && (
					<DividedFooter>
						{form.hasErrors && <Callout severity="error" message={t("form.invalid")} />}
						{aboveButtons}
						{!hasButtonsInHeader && buttonRow}
					</DividedFooter>
				)}
			</ScreenFrame>
		</KeyboardAvoidingView>
	);
}
