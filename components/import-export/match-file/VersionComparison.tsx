import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Callout } from "@/components/ui/Callout";
import { SectionHeader } from "@/components/ui/SectionHeader";
import type { MatchFile } from "@/domain/import-export/match-file/match-file-format";
import {
	canReplaceMatch,
	isLocalMatchNewer,
} from "@/domain/import-export/match-file/receive-match";
import { MAX_COUNT } from "@/models/limits";
import type { Match } from "@/models/match";
import { MatchVersion } from "./MatchVersion";

interface VersionComparisonProps {
	file: MatchFile;
	localMatch: Match;
}

/** The file's version of a match, above the one that this device has. */
export function VersionComparison({ file, localMatch }: VersionComparisonProps): ReactNode {
	const { t } = useTranslation();
	const message = canReplaceMatch(localMatch, file)
		? t(isLocalMatchNewer(localMatch, file) ? "matchFile.olderFile" : "matchFile.alreadyHere")
		: t("matchFile.tooManyCards", { maximum: MAX_COUNT.cardsPerMatch });
	return (
		<>
			<Callout severity="warning" message={message} />
			<View>
				<SectionHeader title={t("matchFile.fileVersion")} />
				<MatchVersion match={file.match} showsUpdateTime />
			</View>
			<View>
				<SectionHeader title={t("matchFile.localVersion")} />
				<MatchVersion match={localMatch} showsUpdateTime />
			</View>
		</>
	);
}
