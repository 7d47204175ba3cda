import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { ButtonRow, type RowButton } from "@/components/ui/buttons/ButtonRow";
import { useAppState, useAppStore } from "@/contexts/store-context";
import type { MatchFile } from "@/domain/import-export/match-file/match-file-format";
import {
	canReplaceMatch,
	findLocalMatch,
	isLocalMatchNewer,
} from "@/domain/import-export/match-file/receive-match";
import type { Match } from "@/models/match";
import {
	addMatchCategories,
	addReceivedMatch,
	replaceMatch,
} from "@/store/import-export/match-file-actions";
import { FileSummaryBody } from "../FileSummaryBody";
import { MatchFileContents } from "./MatchFileContents";
import { MatchVersion } from "./MatchVersion";
import { ReceivedCategories } from "./ReceivedCategories";
import { VersionComparison } from "./VersionComparison";

interface ReceivedMatchPreviewProps {
	file: MatchFile;
	onStored: (matchId: string) => void;
}

/** What a match file holds, with the choice to add its match or to replace the device's version. */
export function ReceivedMatchPreview({ file, onStored }: ReceivedMatchPreviewProps): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const localMatch = useAppState((state) => findLocalMatch(state.matchesById, file));
	const [addsCategories, setAddsCategories] = useState(true);

	/** Replaces `replacedMatch`, or adds the match when there is none. */
	function storeMatch(replacedMatch?: Match): void {
		if (addsCategories) addMatchCategories(store, file);
		if (replacedMatch) replaceMatch(store, replacedMatch.id, file);
		onStored(replacedMatch?.id ?? addReceivedMatch(store, file));
	}

	function listButtons(): RowButton[] {
		const onAdd = (): void => storeMatch();
		if (!localMatch) {
			return [{ label: t("matchFile.add"), icon: "plus", variant: "filled", onPress: onAdd }];
		}
		const keepButton = { label: t("matchFile.keepBoth"), onPress: onAdd };
		const replaceButton = { label: t("matchFile.replace"), onPress: () => storeMatch(localMatch) };
		if (!canReplaceMatch(localMatch, file)) return [{ ...keepButton, variant: "filled" }];
		return isLocalMatchNewer(localMatch, file)
			? [replaceButton, { ...keepButton, variant: "filled" }]
			: [keepButton, { ...replaceButton, variant: "filled" }];
	}

	return (
		<ScreenLayout title={t("matchFile.open")} footer={<ButtonRow buttons={listButtons()} />}>
			<FileSummaryBody contents={<MatchFileContents file={file} />}>
				{localMatch ? (
					<VersionComparison file={file} localMatch={localMatch} />
				) : (
					<MatchVersion match={file.match} />
				)}
				<ReceivedCategories file={file} value={addsCategories} onChange={setAddsCategories} />
			</FileSummaryBody>
		</ScreenLayout>
	);
}
