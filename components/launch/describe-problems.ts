import { parseISO } from "date-fns/parseISO";
import type { TFunction } from "i18next";
import { formatDate } from "@/domain/dates";
import type { Language } from "@/i18n/language";
import type { StorageProblem } from "@/services/repository";

interface ProblemDescription {
	title: string;
	details: string;
	/** The number of documents that have this description. */
	documentCount: number;
}

const MONTH_PATTERN = /\d{4}-(0[1-9]|1[0-2])$/;

function getTitle(problem: StorageProblem, t: TFunction, language: Language): string {
	if (problem.collection === "matchesById") {
		const title = problem.kind === "corrupt" ? problem.matchTitle : undefined;
		return title ? t("storage.namedMatch", { title }) : t("storage.unnamedMatch");
	}
	const month = MONTH_PATTERN.exec(problem.key)?.[0];
	if (!month) return t(`storage.collection.${problem.collection}`);
	return t("storage.month", { month: formatDate(parseISO(month), "MMMM yyyy", language) });
}

function getDetails(problem: StorageProblem, t: TFunction): string {
	if (problem.kind !== "corrupt") return t(`storage.problem.${problem.kind}`);
	const { loss } = problem;
	if (loss.kind === "rows") {
		return t("storage.loss.rows", { count: loss.lostCount, rowCount: loss.rowCount });
	}
	return t(`storage.loss.${loss.kind}`);
}

/** Names each document and what it lost. Documents with the same description share one entry. */
export function describeProblems(
	problems: readonly StorageProblem[],
	t: TFunction,
	language: Language,
): ProblemDescription[] {
	const descriptions = new Map<string, ProblemDescription>();
	for (const problem of problems) {
		const title = getTitle(problem, t, language);
		const details = getDetails(problem, t);
		const documentCount = (descriptions.get(title + details)?.documentCount ?? 0) + 1;
		descriptions.set(title + details, { title, details, documentCount });
	}
	return [...descriptions.values()];
}
