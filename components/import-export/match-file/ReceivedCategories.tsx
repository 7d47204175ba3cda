import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SwitchField } from "@/components/form/SwitchField";
import { Callout } from "@/components/ui/Callout";
import { AppText } from "@/components/ui/text/AppText";
import { useAppState } from "@/contexts/store-context";
import type { MatchFile } from "@/domain/import-export/match-file/match-file-format";
import { compareCategories } from "@/domain/import-export/match-file/receive-match";
import { joinTexts } from "@/i18n/isolate-text";
import { translateMessage } from "@/i18n/message";
import { BANK_LIMIT_MESSAGES } from "@/store/themes/bank-updates";

interface ReceivedCategoriesProps {
	file: MatchFile;
	/** Whether the new categories are added to the bank. */
	value: boolean;
	onChange: (value: boolean) => void;
}

function joinNames(categories: MatchFile["categories"]): string {
	return joinTexts(
		categories.map(({ name }) => name),
		", ",
	);
}

/** The categories of `file` that are new, and those whose local rule is kept. */
export function ReceivedCategories({ file, value, onChange }: ReceivedCategoriesProps): ReactNode {
	const { t } = useTranslation();
	const localCategories = useAppState((state) => state.categories);
	const { newCategories, differingCategories, exceedsLimit } = compareCategories(
		localCategories,
		file,
	);

	return (
		<>
			{newCategories.length > 0 && !exceedsLimit && (
				<SwitchField
					label={t("matchFile.addCategories", { count: newCategories.length })}
					hint={joinNames(newCategories)}
					value={value}
					onChange={onChange}
				/>
			)}
			{exceedsLimit && (
				<Callout
					severity="warning"
					message={t("matchFile.categoriesLeftOut", {
						limit: translateMessage(BANK_LIMIT_MESSAGES.categoryCount, t),
					})}
				/>
			)}
			{differingCategories.length > 0 && (
				<AppText variant="bodyMedium" isMuted>
					{t("matchFile.keptRules", { names: joinNames(differingCategories) })}
				</AppText>
			)}
		</>
	);
}
