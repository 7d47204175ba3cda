import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { SwitchField } from "@/components/form/SwitchField";
import { FileSummaryBody } from "@/components/import-export/FileSummaryBody";
import { MatchFileContents } from "@/components/import-export/match-file/MatchFileContents";
import { MatchVersion } from "@/components/import-export/match-file/MatchVersion";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { AppText } from "@/components/ui/text/AppText";
import { useAppState, useAppStore } from "@/contexts/store-context";
import {
	createMatchFile,
	listSentCards,
} from "@/domain/import-export/match-file/create-match-file";
import { isUnplayedCard } from "@/domain/match-queries";
import type { Match } from "@/models/match";
import { sendMatchFile } from "@/store/import-export/match-file-actions";

export function SendMatchScreen({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const categories = useAppState((state) => state.categories);
	const isSending = useAppState((state) => state.activeExport === "matchFile");
	const [includesNotes, setIncludesNotes] = useState(false);

	// The file that is described is the one that is sent.
	const file = createMatchFile(match, { categories, includesNotes });
	const unplayedCount = match.cards.filter(isUnplayedCard).length;
	const holdsUnplayedCards = file.match.cards.some(isUnplayedCard);
	const hasNotes = listSentCards(match).some(({ note }) => note !== "");

	return (
		<ScreenLayout
			title={t("matchFile.send")}
			footer={
				<ActionButton
					variant="filled"
					icon="export-variant"
					label={t("matchFile.share")}
					isLoading={isSending}
					onPress={() => sendMatchFile(store, file, t)}
				/>
			}
		>
			<FileSummaryBody contents={<MatchFileContents file={file} />}>
				{holdsUnplayedCards && (
					<Callout
						severity="warning"
						message={t("matchFile.holdsUnplayed", { count: unplayedCount })}
					/>
				)}
				<MatchVersion match={match} />
				<AppText variant="bodyMedium" isMuted>
					{t("matchFile.sendHint")}
					{unplayedCount > 0 &&
						!holdsUnplayedCards &&
						` ${t("matchFile.omitsUnplayed", { count: unplayedCount })}`}
				</AppText>
				{hasNotes && (
					<SwitchField
						label={t("matchFile.includeNotes")}
						value={includesNotes}
						onChange={setIncludesNotes}
					/>
				)}
			</FileSummaryBody>
		</ScreenLayout>
	);
}
