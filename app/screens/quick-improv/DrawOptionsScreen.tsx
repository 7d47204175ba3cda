import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { ScrollBody } from "@/components/layout/ScrollBody";
import {
	AutoAdvanceField,
	ExcludedCategoriesField,
	SuggestionKindsField,
} from "@/components/quick-improv/DrawOptionFields";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { Columns } from "@/components/ui/Columns";
import { useAppNavigation } from "@/hooks/use-app-navigation";

export function DrawOptionsScreen(): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	return (
		<ScreenLayout
			title={t("drawOptions.title")}
			footer={
				<ActionButton
					variant="filled"
					icon="check"
					label={t("actions.done")}
					onPress={navigation.goBack}
				/>
			}
		>
			<ScrollBody>
				<Columns
					first={
						<>
							<AutoAdvanceField />
							<SuggestionKindsField />
						</>
					}
					second={<ExcludedCategoriesField />}
				/>
			</ScrollBody>
		</ScreenLayout>
	);
}
