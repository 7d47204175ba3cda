import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListHeader } from "@/components/ui/ListHeader";
import { useLanguage } from "@/contexts/language-context";
import { formatLongDate } from "@/domain/dates";
import type { SessionDay } from "@/domain/results/session-history";

export function DayHeader({ day }: { day: SessionDay }): ReactNode {
	const { t } = useTranslation();
	const language = useLanguage();
	return (
		<ListHeader
			title={formatLongDate(day.date, language)}
			details={t("history.sessionCount", { count: day.sessions.length })}
		/>
	);
}
