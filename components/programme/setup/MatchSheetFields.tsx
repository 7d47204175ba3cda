import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { TextField, type TextFieldRef } from "@/components/form/TextField";
import { TitledGroup } from "@/components/ui/TitledGroup";
import type { Form } from "@/hooks/use-form";
import type { SetupValues } from "./setup-form";

export function MatchSheetFields({ form }: { form: Form<SetupValues> }): ReactNode {
	const { t } = useTranslation();
	const refereeRef: TextFieldRef = useRef(null);
	return (
		<TitledGroup title={t("setup.matchSheet")} details={t("form.optional")}>
			<TextField
				label={t("match.venue")}
				value={form.values.venue}
				error={form.getError("venue")}
				onChangeText={(venue) => form.updateValues({ venue })}
				nextRef={refereeRef}
			/>
			<TextField
				ref={refereeRef}
				label={t("match.referee")}
				value={form.values.referee}
				error={form.getError("referee")}
				onChangeText={(referee) => form.updateValues({ referee })}
				autoCapitalize="words"
				returnKeyType="done"
			/>
		</TitledGroup>
	);
}
