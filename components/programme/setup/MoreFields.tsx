import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SelectField } from "@/components/form/SelectField";
import { TextField, type TextFieldRef } from "@/components/form/TextField";
import { CardBackPicker } from "@/components/programme/card-backs/CardBackPicker";
import { AppIcon } from "@/components/ui/AppIcon";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { AppText } from "@/components/ui/text/AppText";
import type { Form } from "@/hooks/use-form";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import { FREE_CARD_SHARES } from "@/models/settings";
import { CONTROL_HEIGHT, SPACING, STROKE } from "@/theme/tokens";
import type { SetupValues } from "./setup-form";

interface MoreToggleProps {
	details: string;
	isExpanded: boolean;
	onPress: () => void;
}

function MoreToggle({ details, isExpanded, onPress }: MoreToggleProps): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	return (
		<Touchable
			aria-label={t("setup.more")}
			aria-expanded={isExpanded}
			accessibilityHint={details}
			onPress={onPress}
			style={{
				minHeight: CONTROL_HEIGHT.main,
				paddingTop: SPACING.md,
				paddingRight: SPACING.md,
				borderTopWidth: STROKE.hairline,
				borderColor: palette.divider,
			}}
		>
			<View style={{ flex: 1 }}>
				<AppText variant="titleSmall">{t("setup.more")}</AppText>
				<AppText variant="bodyMedium" isMuted>
					{details}
				</AppText>
			</View>
			<AppIcon name={isExpanded ? "chevron-up" : "chevron-down"} colour={palette.text} />
		</Touchable>
	);
}

interface MoreFieldsProps {
	form: Form<SetupValues>;
	isDraft: boolean;
}

/** The optional fields. With one column, they are behind a toggle. */
export function MoreFields({ form, isDraft }: MoreFieldsProps): ReactNode {
	const { t } = useTranslation();
	const { isTwoColumn } = useLayout();
	const refereeRef: TextFieldRef = useRef(null);
	const [isToggledOn, setIsToggledOn] = useState(false);
	const { values, updateValues, getError } = form;
	const isExpanded = isToggledOn || Boolean(getError("venue") ?? getError("referee"));

	return (
		<>
			{!isTwoColumn && (
				<MoreToggle
					details={t(isDraft ? "setup.moreDraftDetails" : "setup.moreDetails")}
					isExpanded={isExpanded}
					onPress={() => setIsToggledOn(!isExpanded)}
				/>
			)}
			{(isTwoColumn || isExpanded) && (
				<>
					{isDraft && (
						<SelectField
							label={t("setup.freeCards")}
							options={[null, ...FREE_CARD_SHARES].map((share) => ({
								value: share,
								label: t(`setup.freeCardShares.${share ?? "none"}`),
								details: share === null ? t("setup.noShareDetails") : undefined,
							}))}
							value={values.freeCardShare}
							onChange={(freeCardShare) => updateValues({ freeCardShare })}
						/>
					)}
					<TextField
						label={t("match.venue")}
						value={values.venue}
						error={getError("venue")}
						onChangeText={(venue) => updateValues({ venue })}
						nextRef={refereeRef}
					/>
					<TextField
						ref={refereeRef}
						label={t("match.referee")}
						value={values.referee}
						error={getError("referee")}
						onChangeText={(referee) => updateValues({ referee })}
						autoCapitalize="words"
						returnKeyType="done"
					/>
				</>
			)}
			{!isTwoColumn && isExpanded && (
				<CardBackPicker
					cardBackId={values.cardBackId}
					onChange={(cardBackId) => updateValues({ cardBackId })}
				/>
			)}
		</>
	);
}
