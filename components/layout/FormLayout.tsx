import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
	KeyboardAwareScrollView,
	type KeyboardAwareScrollViewRef,
	KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ButtonRow, type RowButton } from "@/components/ui/buttons/ButtonRow";
import { Callout } from "@/components/ui/Callout";
import { useLayout } from "@/hooks/use-layout";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import { usePageStyle } from "@/hooks/use-page-style";
import { usePalette } from "@/hooks/use-palette";
import { SPACING } from "@/theme/tokens";
import { NoticeSnackbar } from "./NoticeSnackbar";
import { DividedFooter } from "./ScreenFooter";
import { ScreenFrame, type ScreenFrameProps } from "./ScreenFrame";

interface FormLayoutProps extends ScreenFrameProps {
	form: { hasErrors: boolean; submit: () => void };
	/** The default is one Save button that submits `form`. */
	buttons?: RowButton[];
	/** Pinned with the buttons, such as a line that states what submitting does. */
	aboveButtons?: ReactNode;
	isSingleColumn?: boolean;
	scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A screen of fields whose buttons stay above the keyboard. */
export function FormLayout({
	form,
	buttons,
	aboveButtons,
	isSingleColumn,
	scrollRef,
	headerActions,
	children,
	...frameProps
}: FormLayoutProps): ReactNode {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const palette = usePalette();
	const pageStyle = usePageStyle(isSingleColumn);
	const [footerSize, measureFooter] = useMeasuredSize();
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
			<KeyboardAwareScrollView
				ref={scrollRef}
				bottomOffset={(footerSize?.height ?? 0) + SPACING.xl}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={[
					pageStyle,
					{ flexGrow: 1, gap: SPACING.md, paddingVertical: SPACING.sm },
				]}
			>
				{children}
			</KeyboardAwareScrollView>
			<KeyboardStickyView
				// The open keyboard covers the bottom inset.
				offset={{ opened: insets.bottom }}
				onLayout={measureFooter}
				style={{ backgroundColor: palette.background }}
			>
				<NoticeSnackbar mode="withoutUndo" />
				{hasFooter && (
					<DividedFooter>
						{form.hasErrors && <Callout severity="error" message={t("form.invalid")} />}
						{aboveButtons}
						{!hasButtonsInHeader && buttonRow}
					</DividedFooter>
				)}
			</KeyboardStickyView>
		</ScreenFrame>
	);
}
