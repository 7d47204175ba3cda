import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormLayout } from "@/components/layout/FormLayout";
import { PeriodStatus } from "@/components/play/period/PeriodStatus";
import { ScoreOverview } from "@/components/results/scores/ScoreOverview";
import { MatchRulesFields } from "@/components/settings/MatchRulesFields";
import { AppText } from "@/components/ui/text/AppText";
import { useAppStore } from "@/contexts/store-context";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useForm } from "@/hooks/use-form";
import type { Match } from "@/models/match";
import { matchRulesSchema } from "@/models/match-rules";
import { editMatchRules } from "@/store/play/lifecycle-actions";

export function MatchRulesScreen({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const form = useForm({
		schema: matchRulesSchema,
		initialValues: match.rules,
		onSubmit: (rules) => {
			editMatchRules(store, match.id, rules);
			navigation.goBack();
		},
	});

	return (
		<FormLayout title={t("rules.thisMatch")} subtitle={<PeriodStatus match={match} />} form={form}>
			<ScoreOverview match={{ ...match, rules: form.values }}>
				<AppText variant="bodyMedium" isMuted>
					{t("rules.thisMatchHint")}
				</AppText>
				<MatchRulesFields rules={form.values} onChange={form.updateValues} />
			</ScoreOverview>
		</FormLayout>
	);
}
